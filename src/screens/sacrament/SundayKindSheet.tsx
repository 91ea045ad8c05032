import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '../../components';
import { useProgrammeActions } from '../../lib/api/programmes';
import { hasStarted, listActiveParts, type Programme } from '../../lib/sacrament/programme';
import { useServices } from '../../lib/services/ServicesContext';
import { SundayFields, type SundayValues } from './SundayFields';

interface SundayKindSheetProps {
  programme: Programme;
  onClose: () => void;
}

export function SundayKindSheet({ programme, onClose }: SundayKindSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { updateProgramme } = useProgrammeActions();
  const [changes, setChanges] = useState<Partial<SundayValues>>({});
  const values = { ...programme, ...changes };
  const hasSpeakers = listActiveParts(programme).some(({ kind, memberId }) => kind === 'speaker' && memberId);

  function saveChanges() {
    updateProgramme(programme.meetingId, changes);
    haptics.confirm();
    onClose();
  }

  return (
    <Sheet
      title={t('sacrament.sunday.kind')}
      hasUnsavedChanges={values.theme !== programme.theme}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveChanges} />}
    >
      <SundayFields
        values={values}
        hasStarted={hasStarted(programme)}
        onChange={(added) => setChanges({ ...changes, ...added })}
      />
      {hasSpeakers && values.kind !== programme.kind && (
        <Notice tint="warning" message={t('sacrament.sunday.speakersKept')} />
      )}
    </Sheet>
  );
}
