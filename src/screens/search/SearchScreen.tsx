import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  Notice,
  QueryPlaceholder,
  RowGroup,
  Screen,
  SearchField,
  Section,
  Spinner,
  useIsSpinnerDue,
} from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useIsScreenFocused } from '../../lib/api/queryState';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, SEARCH_GROUPS, useSearch } from '../../lib/api/search';
import { useCachedSearch } from '../../lib/search/useCachedSearch';
import { SearchResultGroups } from './SearchResultGroups';
import { KIND_STYLES } from './SearchResultRow';

const TYPING_DELAY_MS = 200;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => setQuery(text.trim()), TYPING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  return (
    <Screen
      toolbar={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
        />
      }
    >
      {query.length < MIN_QUERY_LENGTH ? <SearchGuide /> : <ServerResults query={query} />}
    </Screen>
  );
}

function SearchGuide() {
  const { t } = useTranslation();
  return (
    <Section title={t('search.guide.title')} footnote={t('search.guide.footnote')}>
      <RowGroup>
        {SEARCH_GROUPS.map(({ kind, name }) => (
          <ListRow
            key={name}
            {...KIND_STYLES[kind]}
            title={t(`search.groups.${name}`)}
            subtitle={t(`search.guide.${name}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ServerResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const search = useSearch(query);
  const isFocused = useIsScreenFocused();

  if (search.isOffline || search.error) {
    return (
      <>
        {search.isOffline ? (
          <Notice tint="warning" icon="cloud-offline-outline" message={t('search.offline')} />
        ) : (
          <Notice
            tint="warning"
            icon="cloud-offline-outline"
            title={t('search.failed')}
            message={getErrorMessage(search.error)}
            action={{ label: t('common.retry'), onPress: search.refetch }}
          />
        )}
        {/* The key makes a return to this screen read the cache again. */}
        <CachedResults key={String(isFocused)} query={query} />
      </>
    );
  }
  const results = search.data;
  // Until the server answers, `results` are those of the previous query.
  const isAnswered = search.updatedAt > 0;
  if (!results || (!isAnswered && SEARCH_GROUPS.every(({ name }) => results[name].items.length === 0))) {
    return <QueryPlaceholder query={search} />;
  }
  return (
    <>
      {!isAnswered && <DelayedSpinner />}
      <SearchResultGroups results={results} query={query} emptyMessage={t('search.noResultsHint')} />
    </>
  );
}

function DelayedSpinner() {
  return useIsSpinnerDue() && <Spinner />;
}

function CachedResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const results = useCachedSearch(query);
  return (
    <SearchResultGroups results={results} query={query} emptyMessage={t('search.noCachedResultsHint')} />
  );
}
