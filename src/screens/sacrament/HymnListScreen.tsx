import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FloatingButton,
  HeaderButton,
  ListScreen,
  QueryPlaceholder,
  RowGroupItem,
  SearchField,
  StaleNotice,
} from '../../components';
import { type Hymn, useHymns } from '../../lib/api/hymns';
import { useCurrentMember } from '../../lib/api/me';
import { searchHymns } from '../../lib/sacrament/hymnSearch';
import type { ScreenProps } from '../../navigation/types';
import { HymnImportSheet } from './HymnImportSheet';
import { HymnRow } from './HymnRow';
import { HymnSheet } from './HymnSheet';

export function HymnListScreen({ navigation }: ScreenProps<'HymnList'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const query = useHymns();
  const [searchText, setSearchText] = useState('');
  const [isImporting, setIsImporting] = useState(false);
  const [editor, setEditor] = useState<{ hymn?: Hymn } | null>(null);
  const hasHymns = Boolean(query.data?.length);
  const matches = searchHymns(query.data ?? [], searchText);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        isLeader && (
          <HeaderButton label={t('sacrament.import.action')} onPress={() => setIsImporting(true)} />
        ),
    });
  }, [navigation, isLeader, t]);

  function renderEmpty() {
    if (!query.data) return <QueryPlaceholder query={query} />;
    if (hasHymns)
      return (
        <EmptyState
          icon="search-outline"
          tint="sacrament"
          title={t('common.field.noMatches')}
          message={t('sacrament.hymns.noMatches')}
        />
      );
    return (
      <EmptyState
        icon="musical-notes-outline"
        tint="sacrament"
        title={t('sacrament.hymns.emptyTitle')}
        message={t('sacrament.hymns.emptyMessage')}
        action={
          isLeader ? { label: t('sacrament.import.title'), onPress: () => setIsImporting(true) } : undefined
        }
      />
    );
  }

  return (
    <>
      <ListScreen
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <HymnRow hymn={item} onPress={isLeader ? () => setEditor({ hymn: item }) : undefined} />
          </RowGroupItem>
        )}
        header={
          hasHymns && (
            <>
              <StaleNotice query={query} />
              <SearchField
                label={t('sacrament.hymns.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </>
          )
        }
        empty={renderEmpty()}
        onRefresh={query.refetch}
        floatingButton={
          isLeader &&
          query.data && <FloatingButton label={t('sacrament.hymns.add')} onPress={() => setEditor({})} />
        }
      />
      {isImporting && <HymnImportSheet onClose={() => setIsImporting(false)} />}
      {editor && <HymnSheet hymn={editor.hymn} onClose={() => setEditor(null)} />}
    </>
  );
}
