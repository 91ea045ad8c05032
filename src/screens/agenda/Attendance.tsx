import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, CheckRow, ListRow, MemberField, RowGroup, Sheet } from '../../components';
import { type Agenda, useLiveActions } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useMembers } from '../../lib/api/members';
import { useMeetingSeries } from '../meetings/useMeetingSeries';

/** Until the server has the start of the meeting, the series' members count as present. */
function useAttendees({ meeting, attendance }: Agenda) {
  const members = useMembers().data ?? [];
  const seriesMemberIds = useMeetingSeries(meeting)?.memberIds ?? [];
  const presenceById = new Map(attendance.map(({ memberId, present }) => [memberId, present]));
  return members
    .filter(({ id, active }) => presenceById.has(id) || (active && seriesMemberIds.includes(id)))
    .map(({ id, displayName }) => ({ id, name: displayName, isPresent: presenceById.get(id) ?? true }));
}

/** A row with the count of those present, which opens the list. */
export function Attendance({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const { setAttendance } = useLiveActions(agenda);
  const attendees = useAttendees(agenda);
  const [isOpen, setIsOpen] = useState(false);
  const canEdit = isLeader && agenda.meeting.status !== 'approved';
  const presentCount = attendees.filter(({ isPresent }) => isPresent).length;

  return (
    <>
      <RowGroup>
        <ListRow
          icon="people-outline"
          title={t('agenda.attendance.title')}
          subtitle={t('agenda.attendance.summary', { present: presentCount, count: attendees.length })}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title={t('agenda.attendance.title')}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        >
          <RowGroup>
            {attendees.map(({ id, name, isPresent }) =>
              canEdit ? (
                <CheckRow
                  key={id}
                  leading={<Avatar name={name} />}
                  title={name}
                  isChecked={isPresent}
                  onChange={(isChecked) => setAttendance(id, isChecked)}
                />
              ) : (
                <ListRow
                  key={id}
                  leading={<Avatar name={name} />}
                  title={name}
                  trailing={t(isPresent ? 'agenda.attendance.present' : 'agenda.attendance.absent')}
                />
              ),
            )}
          </RowGroup>
          {canEdit && (
            <MemberField
              label={t('agenda.attendance.addGuest')}
              value={null}
              onChange={(memberId) => memberId && setAttendance(memberId, true)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
