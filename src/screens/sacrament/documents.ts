import type { BusinessItem } from '../../lib/callings/wardBusiness';
import { formatInstant } from '../../lib/dates';
import { type Html, html, renderDocument } from '../../lib/printing/html';
import {
  formatHymn,
  getAssigneeId,
  getPartRule,
  isPartOpen,
  listActiveParts,
  type Part,
  type Programme,
} from '../../lib/sacrament/programme';
import { i18n } from '../../locales';
import { lightTheme } from '../../theme';
import { getPartLabel, type UnitType } from './labels';

export interface DocumentContext {
  programme: Programme;
  organization: { name: string; unitType: UnitType; timeZone: string };
  getMemberName: (memberId: string | null) => string | undefined;
}

const { colors, tints } = lightTheme;

const PUBLIC_STYLES = `
  body { font-size: 12pt; }
  header { padding-bottom: 14pt; text-align: center; }
  h1 { font-size: 26pt; }
  .theme { margin: 0 0 10pt; color: ${colors.primary}; font-size: 15pt; font-style: italic; text-align: center; }
  td { padding: 7pt 0; }
  td.label { width: 30%; color: ${colors.textSecondary}; }
  td.value { text-align: right; }
  td.centered { font-style: italic; text-align: center; }
`;

const CONDUCTING_STYLES = `
  body { font-size: 10.5pt; line-height: 1.35; }
  header { margin-bottom: 6pt; padding-bottom: 6pt; }
  td { padding-top: 3.5pt; padding-bottom: 3.5pt; }
  td p { margin: 0; }
  td .prompt + p { margin-top: 6pt; }
  td.label { width: 22%; color: ${colors.textSecondary}; }
  td.time { width: 8%; color: ${colors.textSecondary}; text-align: right; white-space: nowrap; padding-right: 0; }
  tr.business { break-inside: auto; }
  .theme { margin-bottom: 6pt; font-style: italic; }
  .blank { display: inline-block; width: 70%; height: 14pt; border-bottom: 0.5pt solid ${colors.outline}; }
  .confidential { margin-bottom: 6pt; padding: 4pt 8pt; border: 1pt solid ${tints.warning.text}; color: ${tints.warning.text}; font-size: 9.5pt; }
  .prompt { color: ${colors.textSecondary}; font-size: 9.5pt; font-style: italic; }
`;

function renderPartValue(part: Part, { getMemberName }: DocumentContext): Html {
  const value = formatHymn(part.hymnNumber, part.hymnTitle) || getMemberName(getAssigneeId(part));
  return html`${value && html`<strong><bdi>${value}</bdi></strong>`}
  ${part.topic && html`<p class="secondary"><bdi>${part.topic}</bdi></p>`}`;
}

function renderPage(
  { programme, organization }: DocumentContext,
  title: string,
  body: Html,
  styles: string,
): string {
  const { startsAt, location, theme, kind } = programme;
  const { timeZone } = organization;
  const heading = [kind === 'fast' && i18n.t('sacrament.kinds.fast.name'), theme].filter(Boolean).join(': ');
  return renderDocument({
    organizationName: organization.name,
    title,
    subtitle: [
      formatInstant(startsAt, timeZone, 'fullDate'),
      formatInstant(startsAt, timeZone, 'time'),
      location,
    ]
      .filter(Boolean)
      .join(' · '),
    body: html`${heading && html`<p class="theme" dir="auto">${heading}</p>`}${body}`,
    styles,
  });
}

/** Takes no callings, so it cannot reveal any. Of the notes, it prints only the announcements. */
export function renderPublicProgramme(context: DocumentContext): string {
  const parts = listActiveParts(context.programme).filter(({ offRecord }) => !offRecord);
  const announcements = parts.filter(({ kind, notes }) => kind === 'announcements' && notes);
  const rows = parts.map((part) => {
    const label = getPartLabel(part, context.organization.unitType);
    const { person, hasHymn, isKindSpecific } = getPartRule(part);
    const hasValue = Boolean(
      getAssigneeId(part) ?? part.hymnNumber ?? (part.hymnTitle || (!person && part.topic)),
    );
    const hasSlot = Boolean(person ?? hasHymn);
    const isByInvitation = person === 'prayer' && !hasValue;
    if (part.kind === 'wardBusiness' || (isKindSpecific && hasSlot && !hasValue)) return null;
    if (!hasSlot && !hasValue)
      return html`<tr>
        <td class="centered" colspan="2" dir="auto">${label}</td>
      </tr>`;
    return html`<tr>
      <td class="label">${label}</td>
      <td class="value">
        ${isByInvitation ? i18n.t('sacrament.documents.byInvitation') : renderPartValue(part, context)}
      </td>
    </tr>`;
  });
  const body = html`<table>
      ${rows}
    </table>
    ${announcements.length > 0 && html`<h2>${i18n.t('sacrament.parts.announcements')}</h2>`}
    ${announcements.map(({ notes }) => html`<p class="multiline" dir="auto">${notes}</p>`)}`;
  return renderPage(context, context.programme.title, body, PUBLIC_STYLES);
}

function renderBusiness(business: readonly BusinessItem[]): Html[] {
  return (['release', 'sustain'] as const).flatMap((action) => {
    const items = business.filter((item) => item.action === action);
    if (items.length === 0) return [];
    return html`<p><strong>${i18n.t(`sacrament.business.${action}`)}</strong></p>
      <ul>
        ${items.map(
          ({ calling }) =>
            html`<li>
              <strong><bdi>${calling.memberName}</bdi></strong
              >, <bdi>${calling.position}</bdi>
            </li>`,
        )}
      </ul>
      <p class="prompt">${i18n.t(`sacrament.documents.prompt.${action}`)}</p>`;
  });
}

export function renderConductingSheet(context: DocumentContext, business: readonly BusinessItem[]): string {
  const { programme, organization } = context;
  const parts = listActiveParts(programme);
  const businessPart = parts.find(({ kind }) => kind === 'wardBusiness');
  const rows = parts.map(
    (part) =>
      html`<tr class="${part === businessPart && 'business'}">
        <td class="label">${getPartLabel(part, organization.unitType)}</td>
        <td>
          ${isPartOpen(part) && html`<span class="blank"></span>`} ${renderPartValue(part, context)}
          ${part === businessPart && renderBusiness(business)}
          ${part.notes && html`<p class="multiline" dir="auto">${part.notes}</p>`}
        </td>
        <td class="time">${i18n.t('sacrament.documents.minutes', { count: part.minutes })}</td>
      </tr>`,
  );
  const body = html`${business.some(({ isAnnounced }) => !isAnnounced) && html`<p class="confidential">${i18n.t('sacrament.documents.confidential')}</p>`}
    <table>
      ${rows}
    </table>
    ${!businessPart && renderBusiness(business)}`;
  return renderPage(context, i18n.t('sacrament.documents.conducting.name'), body, CONDUCTING_STYLES);
}
