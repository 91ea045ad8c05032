import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, MemberField, NumberStepper, TextField } from '../../components';
import { type AgendaItem, ITEM_MINUTES } from '../../lib/api/agenda';
import { MAX_LENGTH } from '../../lib/api/limits';
import { spacing } from '../../theme';

const COMMON_MINUTES = [2, 5, 10, 15, 20, 30, 45, 60];

type ItemValues = Pick<AgendaItem, 'title' | 'presenterId' | 'minutes'>;

interface ItemFieldsProps {
  values: ItemValues;
  onChange: (changes: Partial<ItemValues>) => void;
  isSubmitted: boolean;
  isNew: boolean;
  seriesMemberIds?: readonly string[];
}

/** The fields that agenda items and standing items share. */
export function ItemFields({
  values,
  onChange,
  isSubmitted,
  isNew,
  seriesMemberIds,
}: ItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('agenda.item.titleLabel')}
        placeholder={t('agenda.item.titlePlaceholder')}
        value={values.title}
        onChangeText={(title) => onChange({ title })}
        maxLength={MAX_LENGTH.title}
        autoFocus={isNew}
        error={isSubmitted && !values.title.trim() ? t('agenda.item.titleRequired') : null}
      />
      <MemberField
        label={t('agenda.item.presenter')}
        value={values.presenterId}
        onChange={(presenterId) => onChange({ presenterId })}
        preferredIds={seriesMemberIds}
        isClearable
      />
      <View style={styles.minutes}>
        <NumberStepper
          label={t('agenda.item.minutes')}
          value={values.minutes}
          onChange={(minutes) => onChange({ minutes })}
          min={ITEM_MINUTES.min}
          max={ITEM_MINUTES.max}
          formatValue={(count) => t('common.minuteCount', { count })}
        />
        <ChipRow>
          {COMMON_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              role="radio"
              label={t('agenda.minutesShort', { count: minutes })}
              isSelected={minutes === values.minutes}
              onPress={() => onChange({ minutes })}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  minutes: { gap: spacing.xs },
});
