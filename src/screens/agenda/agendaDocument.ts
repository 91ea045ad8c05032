import type { Agenda } from '../../lib/api/agenda';
import { formatInstant } from '../../lib/dates';
import { html, renderDocument } from '../../lib/printing/html';
import { i18n } from '../../locales';
import { getPlannedTime } from './timing';

const STYLES = `
  .time, .length { width: 1%; white-space: nowrap; }
  .time { padding-right: 14pt; }
  .length { padding-right: 0; text-align: right; }
  td p { margin: 0; }
`;

interface AgendaDocumentOptions {
  organizationName: string;
  timeZone: string;
  getMemberName: (memberId: string | null) => string | undefined;
  includesNotes: boolean;
}

export function renderAgendaDocument(
  agenda: Agenda,
  { organizationName, timeZone, getMemberName, includesNotes }: AgendaDocumentOptions,
): string {
  const { meeting, items } = agenda;
  const formatPlannedTime = (index: number) => formatInstant(getPlannedTime(agenda, index), timeZone, 'time');
  const rows = items.map(
    (item, index) =>
      html`<tr>
        <td class="time secondary">${formatPlannedTime(index)}</td>
        <td>
          <p><strong>${item.title}</strong></p>
          ${includesNotes && !item.offRecord && html`<p class="secondary multiline">${item.notes}</p>`}
        </td>
        <td>${getMemberName(item.presenterId)}</td>
        <td class="length secondary">${i18n.t('agenda.minutesShort', { count: item.minutes })}</td>
      </tr>`,
  );
  const body = html`<table>
    <thead>
      <tr>
        <th class="time">${i18n.t('agenda.print.time')}</th>
        <th>${i18n.t('agenda.print.item')}</th>
        <th style="width: 26%">${i18n.t('agenda.item.presenter')}</th>
        <th class="length">${i18n.t('agenda.print.length')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
  const timeRange = `${formatPlannedTime(0)} – ${formatPlannedTime(items.length)}`;
  const subtitle = [formatInstant(meeting.startsAt, timeZone, 'fullDate'), timeRange, meeting.location]
    .filter(Boolean)
    .join(' · ');
  return renderDocument({ organizationName, title: meeting.title, subtitle, body, styles: STYLES });
}
