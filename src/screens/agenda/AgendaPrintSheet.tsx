import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintSheet, RowGroup, SwitchRow } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { DATE_FORMAT, toZonedTime } from '../../lib/dates';
import { renderAgendaDocument } from './agendaDocument';

export function AgendaPrintSheet({ agenda, onClose }: { agenda: Agenda; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organization, timeZone } = useCurrentMember();
  const getMemberName = useGetMemberName();
  const [includesNotes, setIncludesNotes] = useState(false);
  const date = toZonedTime(agenda.meeting.startsAt, timeZone).format(DATE_FORMAT);

  return (
    <PrintSheet
      title={t('agenda.print.title')}
      fileName={t('agenda.print.fileName', { date })}
      renderHtml={() =>
        renderAgendaDocument(agenda, {
          organizationName: organization.name,
          timeZone,
          getMemberName,
          includesNotes,
        })
      }
      onClose={onClose}
    >
      <RowGroup>
        <SwitchRow
          title={t('agenda.print.includeNotes')}
          subtitle={t('agenda.print.includeNotesHint')}
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      </RowGroup>
    </PrintSheet>
  );
}
