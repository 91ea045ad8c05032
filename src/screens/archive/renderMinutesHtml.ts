import type { Agenda } from '../../lib/api/agenda';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { formatDate } from '../../lib/dates';
import { html, renderDocument } from '../../lib/printing/html';
import { i18n } from '../../locales';
import { lightTheme } from '../../theme';
import { listOccasionLines } from './MeetingHeading';
import type { MinutesOutline } from './minutesOutline';

interface MinutesDocument {
  meeting: Agenda['meeting'];
  outline: MinutesOutline;
  organization: { name: string; timeZone: string };
  approvalText: string;
  getMemberName: (memberId: string | null) => string | undefined;
}

const STYLES = `
  h2 .secondary { font-size: 10pt; font-weight: 400; }
  .approval { margin-top: 24pt; padding-top: 8pt; border-top: 0.5pt solid ${lightTheme.colors.outline}; font-size: 9.5pt; }
`;

export function renderMinutesHtml({
  meeting,
  outline,
  organization,
  approvalText,
  getMemberName,
}: MinutesDocument): string {
  function renderPeople(label: string, memberIds: string[]) {
    const names = memberIds.map(getMemberName).join(', ');
    return memberIds.length > 0 && html`<p><strong>${label}:</strong> ${names}</p>`;
  }

  function renderText(text: string) {
    return html`<p class="multiline">${text}</p>`;
  }

  function renderOutcome({ kind, text, assigneeId, dueDate }: DraftEntry) {
    const details = [
      getMemberName(assigneeId),
      dueDate && i18n.t('review.due', { date: formatDate(dueDate, 'date') }),
    ];
    const assignment =
      kind === 'actionItem' && html`<span class="secondary">(${details.filter(Boolean).join(' · ')})</span>`;
    return html`<li><strong>${i18n.t(`review.kind.${kind}`)}:</strong> ${text} ${assignment}</li>`;
  }

  const blocks = outline.blocks.map(({ title, presenterId, isReached, entries }, index) => {
    const detail = isReached ? getMemberName(presenterId) : i18n.t('archive.minutes.notReached');
    const outcomes = entries.filter(({ kind }) => kind !== 'topic');
    return html`<h2>${index + 1}. ${title} ${detail && html`<span class="secondary">· ${detail}</span>`}</h2>
      ${entries.filter(({ kind }) => kind === 'topic').map(({ text }) => renderText(text))}
      ${
        outcomes.length > 0 &&
        html`<ul>
          ${outcomes.map(renderOutcome)}
        </ul>`
      }`;
  });

  return renderDocument({
    organizationName: organization.name,
    title: i18n.t('archive.print.documentTitle', { title: meeting.title }),
    subtitle: listOccasionLines(meeting, organization.timeZone).join(' · '),
    styles: STYLES,
    body: html`${renderPeople(i18n.t('archive.attendance.present'), outline.presentIds)}
      ${renderPeople(i18n.t('archive.attendance.absent'), outline.absentIds)}
      ${outline.summaries.length > 0 && html`<h2>${i18n.t('review.section.summary')}</h2>`}
      ${outline.summaries.map(({ text }) => renderText(text))} ${blocks}
      <p class="approval secondary">${approvalText}</p>`,
  });
}
