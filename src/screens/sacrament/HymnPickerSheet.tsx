import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, EmptyState, ListRow, RowGroupItem, SearchField, Sheet } from '../../components';
import { useHymns } from '../../lib/api/hymns';
import { MAX_LENGTH } from '../../lib/api/limits';
import { type HymnChoice, parseHymnText, searchHymns } from '../../lib/sacrament/hymnSearch';
import { formatHymn } from '../../lib/sacrament/programme';
import { HymnRow } from './HymnRow';

interface HymnPickerSheetProps {
  title: string;
  isForSacrament: boolean;
  onSelect: (hymn: HymnChoice) => void;
  onClose: () => void;
}

/** Searches the hymn list. Whatever is typed can be used as it is, even if the list never loaded. */
export function HymnPickerSheet({
  title,
  isForSacrament,
  onSelect,
  onClose,
}: HymnPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const hymns = useHymns().data ?? [];
  const [searchText, setSearchText] = useState('');
  const [isSacramentOnly, setIsSacramentOnly] = useState(true);

  const typed = parseHymnText(searchText);
  const typedText = formatHymn(typed.number, typed.title);
  const hasFilter = isForSacrament && !typedText && hymns.some(({ isSacramentHymn }) => isSacramentHymn);
  const matches = searchHymns(hymns, searchText).filter(
    (hymn) => !hasFilter || !isSacramentOnly || hymn.isSacramentHymn,
  );
  const isNew =
    typedText !== '' &&
    !matches.some(({ number, title }) => number === typed.number && [title, ''].includes(typed.title));

  function selectHymn({ number, title }: HymnChoice) {
    onSelect({ number, title });
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <SearchField
        label={t('sacrament.hymns.search')}
        autoCapitalize="words"
        maxLength={MAX_LENGTH.title}
        value={searchText}
        onChangeText={setSearchText}
      />
      {hasFilter && (
        <ChipRow>
          <Chip
            label={t('sacrament.hymns.sacramentOnly')}
            isSelected={isSacramentOnly}
            onPress={() => setIsSacramentOnly(!isSacramentOnly)}
          />
        </ChipRow>
      )}
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={!isNew && index === matches.length - 1}>
            <HymnRow hymn={item} hasChevron={false} onPress={() => selectHymn(item)} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          isNew ? null : (
            <EmptyState
              icon="musical-notes-outline"
              tint="sacrament"
              title={t('sacrament.hymns.typeTitle')}
              message={t('sacrament.hymns.typeMessage')}
            />
          )
        }
        ListFooterComponent={
          isNew ? (
            <RowGroupItem isFirst={matches.length === 0} isLast>
              <ListRow
                icon="create-outline"
                tint="sacrament"
                title={t('sacrament.hymns.useText', { text: typedText })}
                hasChevron={false}
                onPress={() => selectHymn(typed)}
              />
            </RowGroupItem>
          ) : null
        }
      />
    </Sheet>
  );
}
