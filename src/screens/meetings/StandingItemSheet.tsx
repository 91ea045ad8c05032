import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, SegmentedControl, Sheet } from '../../components';
import type { StandingItem } from '../../lib/api/schedules';
import { hasChangedFields } from '../../lib/getChangedFields';
import { ItemFields } from '../agenda/ItemFields';

const PLACEMENTS = ['opening', 'closing'] as const;

interface StandingItemSheetProps {
  item: StandingItem;
  seriesMemberIds: readonly string[];
  onSave: (item: StandingItem) => void;
  /** Omitted for a new item. */
  onRemove?: () => void;
  onClose: () => void;
}

export function StandingItemSheet({
  item,
  seriesMemberIds,
  onSave,
  onRemove,
  onClose,
}: StandingItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const [values, setValues] = useState(item);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveItem() {
    setIsSubmitted(true);
    if (values.title.trim()) onSave({ ...values, title: values.title.trim() });
  }

  return (
    <Sheet
      title={t('meetings.schedule.itemTitle')}
      onClose={onClose}
      hasUnsavedChanges={hasChangedFields(item, values)}
      footer={<Button label={t('common.done')} onPress={saveItem} />}
    >
      <ItemFields
        values={values}
        onChange={(changes) => setValues({ ...values, ...changes })}
        isSubmitted={isSubmitted}
        isNew={!onRemove}
        seriesMemberIds={seriesMemberIds}
      />
      <Field label={t('meetings.schedule.placement')}>
        <SegmentedControl
          label={t('meetings.schedule.placement')}
          options={PLACEMENTS.map((value) => ({ value, label: t(`meetings.schedule.${value}`) }))}
          value={values.isClosing ? 'closing' : 'opening'}
          onChange={(placement) => setValues({ ...values, isClosing: placement === 'closing' })}
        />
      </Field>
      {onRemove && (
        <Button
          label={t('agenda.item.remove')}
          variant="destructiveText"
          icon="trash-outline"
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
