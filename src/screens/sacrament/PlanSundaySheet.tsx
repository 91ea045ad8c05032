import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormGroup, Sheet, TextField, TimeField } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useCurrentMember } from '../../lib/api/me';
import { useProgrammeActions } from '../../lib/api/programmes';
import type { Series } from '../../lib/api/series';
import { formatDate, fromZonedTime, toZonedTime } from '../../lib/dates';
import { isFirstSunday } from '../../lib/sacrament/planner';
import type { Programme } from '../../lib/sacrament/programme';
import { useServices } from '../../lib/services/ServicesContext';
import { SundayFields, type SundayValues } from './SundayFields';

const DEFAULT_TIME = '10:00';

interface PlanSundaySheetProps {
  series: Series;
  date: string;
  /** Supplies the usual time and location. */
  example: Programme | undefined;
  onClose: () => void;
}

export function PlanSundaySheet({ series, date, example, onClose }: PlanSundaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { timeZone } = useCurrentMember();
  const { planSunday } = useProgrammeActions();
  const usualLocation = example?.location ?? '';
  const [values, setValues] = useState<SundayValues>({
    kind: isFirstSunday(date) ? 'fast' : 'regular',
    theme: '',
  });
  const [time, setTime] = useState(
    example ? toZonedTime(example.startsAt, timeZone).format('HH:mm') : DEFAULT_TIME,
  );
  const [location, setLocation] = useState(usualLocation);

  function saveSunday() {
    planSunday({
      ...values,
      location,
      seriesId: series.id,
      title: series.name,
      startsAt: fromZonedTime(date, time, timeZone),
    });
    haptics.confirm();
    onClose();
  }

  return (
    <Sheet
      title={formatDate(date, 'weekdayDate')}
      hasUnsavedChanges={values.theme !== '' || location !== usualLocation}
      onClose={onClose}
      footer={<Button label={t('sacrament.planner.save')} onPress={saveSunday} />}
    >
      <SundayFields values={values} onChange={(changes) => setValues({ ...values, ...changes })} />
      {values.kind !== 'noMeeting' && (
        <FormGroup>
          <TimeField label={t('sacrament.sunday.time')} value={time} onChange={setTime} />
          <TextField
            label={t('sacrament.sunday.location')}
            maxLength={MAX_LENGTH.title}
            value={location}
            onChangeText={setLocation}
          />
        </FormGroup>
      )}
    </Sheet>
  );
}
