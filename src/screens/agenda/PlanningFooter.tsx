import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ConfirmDialog, useRowButtonSize } from '../../components';
import { type Agenda, useLiveActions } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useMeetingActions } from '../../lib/api/meetings';
import { DATE_FORMAT, formatInstant, getToday, toZonedTime } from '../../lib/dates';

interface PlanningFooterProps {
  agenda: Agenda;
  onAddItem?: () => void;
}

/** The main actions of a draft or scheduled meeting. */
export function PlanningFooter({ agenda, onAddItem }: PlanningFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isLeader, timeZone } = useCurrentMember();
  const size = useRowButtonSize();
  const { scheduleMeeting } = useMeetingActions();
  const { startMeeting } = useLiveActions(agenda);
  const [isConfirmingStart, setIsConfirmingStart] = useState(false);
  const { meeting } = agenda;

  function requestStart() {
    const isToday = toZonedTime(meeting.startsAt, timeZone).format(DATE_FORMAT) === getToday(timeZone);
    if (isToday) startMeeting();
    else setIsConfirmingStart(true);
  }

  return (
    <>
      <ButtonRow>
        {onAddItem && (
          <Button
            size={size}
            label={t('agenda.addItem')}
            icon="add"
            variant={isLeader ? 'secondary' : 'primary'}
            onPress={onAddItem}
          />
        )}
        {isLeader && meeting.status === 'draft' && (
          <Button size={size} label={t('agenda.schedule')} onPress={() => scheduleMeeting(meeting)} />
        )}
        {isLeader && meeting.status === 'scheduled' && (
          <Button size={size} label={t('agenda.start')} icon="play" onPress={requestStart} />
        )}
      </ButtonRow>
      {isConfirmingStart && (
        <ConfirmDialog
          title={t('agenda.startDialog.title')}
          message={t('agenda.startDialog.message', {
            date: formatInstant(meeting.startsAt, timeZone, 'weekdayDate'),
          })}
          confirmLabel={t('agenda.startDialog.confirm')}
          onConfirm={startMeeting}
          onCancel={() => setIsConfirmingStart(false)}
        />
      )}
    </>
  );
}
