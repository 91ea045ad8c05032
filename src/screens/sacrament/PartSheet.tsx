import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  Field,
  FormGroup,
  NumberStepper,
  PickerField,
  Sheet,
  TextField,
} from '../../components';
import { ITEM_MINUTES } from '../../lib/api/agenda';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import type { PartChanges } from '../../lib/api/programmes';
import { formatHymn, getPartRule, INVITATIONS, type Part } from '../../lib/sacrament/programme';
import { getPartLabel } from './labels';
import { PartPicker } from './PartPicker';

interface PartSheetProps {
  part: Part;
  /** Receives only the fields that the user changed. */
  onSave: (changes: PartChanges) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PartSheet({ part, onSave, onRemove, onClose }: PartSheetProps): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useGetMemberName();
  const { unitType } = useCurrentMember().organization;
  const [changes, setChanges] = useState<PartChanges>({});
  const [isPicking, setIsPicking] = useState(false);
  const values = { ...part, ...changes };
  const hasChanges = Object.keys(changes).length > 0;
  const { person, hasHymn, hasTopic } = getPartRule(part);
  const notesKey = part.kind === 'announcements' || part.kind === 'wardBusiness' ? part.kind : 'other';
  const addChanges = (added: PartChanges) => setChanges({ ...changes, ...added });

  function savePart() {
    if (hasChanges) onSave(changes);
    onClose();
  }

  return (
    <Sheet
      title={getPartLabel(part, unitType)}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={savePart} />}
    >
      <FormGroup>
        {person && (
          <PickerField
            label={t('sacrament.part.person')}
            icon="person-outline"
            value={getMemberName(values.memberId)}
            onPress={() => setIsPicking(true)}
            onClear={() => addChanges({ memberId: null, invitation: null })}
          />
        )}
        {person === 'talk' && values.memberId && (
          <Field label={t('sacrament.part.invitation')}>
            <ChipRow isWrapping>
              {[null, ...INVITATIONS].map((invitation) => (
                <Chip
                  key={invitation ?? 'none'}
                  role="radio"
                  label={t(`sacrament.invitation.${invitation ?? 'none'}`)}
                  isSelected={values.invitation === invitation}
                  onPress={() => addChanges({ invitation })}
                />
              ))}
            </ChipRow>
          </Field>
        )}
        {hasHymn && (
          <PickerField
            label={t('sacrament.part.hymn')}
            icon="musical-notes-outline"
            value={formatHymn(values.hymnNumber, values.hymnTitle)}
            onPress={() => setIsPicking(true)}
            onClear={() => addChanges({ hymnNumber: null, hymnTitle: '' })}
          />
        )}
        {hasTopic && (
          <TextField
            label={t(hasHymn ? 'sacrament.part.performer' : 'sacrament.part.topic')}
            maxLength={MAX_LENGTH.title}
            value={values.topic}
            onChangeText={(topic) => addChanges({ topic })}
          />
        )}
        <TextField
          multiline
          label={t('sacrament.part.notes')}
          hint={t(`sacrament.part.notesHint.${notesKey}`)}
          maxLength={MAX_LENGTH.longText}
          value={values.notes}
          onChangeText={(notes) => addChanges({ notes })}
        />
        <NumberStepper
          label={t('agenda.item.minutes')}
          min={ITEM_MINUTES.min}
          max={ITEM_MINUTES.max}
          value={values.minutes}
          formatValue={(count) => t('common.minuteCount', { count })}
          onChange={(minutes) => addChanges({ minutes })}
        />
      </FormGroup>
      <Button
        label={t('sacrament.part.remove')}
        icon="trash-outline"
        variant="destructiveText"
        onPress={onRemove}
      />
      {isPicking && <PartPicker part={part} onChange={addChanges} onClose={() => setIsPicking(false)} />}
    </Sheet>
  );
}
