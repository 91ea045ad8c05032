import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, RowGroupItem, Section } from '../../components';
import type { Schemas } from '../../lib/api/endpoints';
import {
  getResultKey,
  SEARCH_GROUPS,
  type SearchGroupDefinition,
  type SearchResults,
  useSearchPage,
} from '../../lib/api/search';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultGroupsProps {
  results: SearchResults;
  query: string;
  emptyMessage: string;
}

interface PageProps {
  group: SearchGroupDefinition;
  query: string;
  offset: number;
}

export function SearchResultGroups({ results, query, emptyMessage }: SearchResultGroupsProps): ReactElement {
  const { t } = useTranslation();
  const groups = SEARCH_GROUPS.filter(({ name }) => results[name].items.length > 0);

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        tint="neutral"
        title={t('search.noResults', { query })}
        message={emptyMessage}
      />
    );
  }
  return (
    <>
      {groups.map((group) => (
        <Section key={group.name} title={t(`search.groups.${group.name}`)}>
          <View role="group" aria-label={t(`search.groups.${group.name}`)}>
            <ResultPage key={query} page={results[group.name]} group={group} query={query} offset={0} />
          </View>
        </Section>
      ))}
    </>
  );
}

/** One page of a group's rows, followed by the button that loads the next one. */
function ResultPage({ page, group, query, offset }: PageProps & { page: Schemas['SearchGroup'] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {page.items.map((result, index) => (
        <RowGroupItem
          key={getResultKey(result)}
          isFirst={offset + index === 0}
          isLast={!page.hasMore && index === page.items.length - 1}
        >
          <SearchResultRow result={result} query={query} />
        </RowGroupItem>
      ))}
      {page.hasMore && isExpanded && (
        <NextResultPage group={group} query={query} offset={offset + page.items.length} />
      )}
      {page.hasMore && !isExpanded && <ShowMoreRow group={group} onPress={() => setIsExpanded(true)} />}
    </>
  );
}

function NextResultPage(props: PageProps) {
  const { group, query, offset } = props;
  const { data, error, isFetching, refetch } = useSearchPage(query, group.kind, offset);
  if (data) return <ResultPage {...props} page={data[group.name]} />;
  return <ShowMoreRow group={group} onPress={refetch} isPending={isFetching} hasFailed={error !== null} />;
}

interface ShowMoreRowProps {
  group: SearchGroupDefinition;
  onPress: () => void;
  isPending?: boolean;
  hasFailed?: boolean;
}

function ShowMoreRow({ group, onPress, isPending, hasFailed }: ShowMoreRowProps) {
  const { t } = useTranslation();
  const label = hasFailed ? t('search.retryMore') : t(`search.showMore.${group.name}`);
  return (
    <RowGroupItem isFirst={false} isLast>
      <Button variant="text" label={label} onPress={onPress} isPending={isPending} />
    </RowGroupItem>
  );
}
