import { buildExtendedCalling, buildPart, buildProgramme } from '../../testing/callingFixtures';
import { buildMembership } from '../../testing/fixtures';
import type { Part } from '../../lib/sacrament/programme';
import { type DocumentContext, renderConductingSheet, renderPublicProgramme } from './documents';

function buildContext(...parts: Part[]): DocumentContext {
  return {
    programme: buildProgramme({ parts }),
    organization: buildMembership().organization,
    getMemberName: (id) => id ?? undefined,
  };
}

test.each([
  ['ward business notes', buildPart('wardBusiness', { notes: 'Private' })],
  ['a speaker’s notes', buildPart('speaker', { memberId: 'Ana', notes: 'Private' })],
  ['a speaker who declined', buildPart('speaker', { memberId: 'Private', invitation: 'declined' })],
  ['an off-record item', buildPart(null, { title: 'Private', offRecord: true })],
])('the public programme omits %s', (_, part) => {
  expect(renderPublicProgramme(buildContext(part))).not.toContain('Private');
});

test('the public programme prints the announcements', () => {
  expect(renderPublicProgramme(buildContext(buildPart('announcements', { notes: 'Ward dinner' })))).toContain(
    'Ward dinner',
  );
});

test('the conducting sheet keeps the business when its part was removed', () => {
  const business = [{ action: 'sustain', calling: buildExtendedCalling(), isAnnounced: false }] as const;
  expect(renderConductingSheet(buildContext(), business)).toContain('Grace Kim');
});

test('typed text is escaped', () => {
  const context = buildContext(buildPart('speaker', { memberId: '<img>', topic: '<img>', notes: '<img>' }));
  expect(renderPublicProgramme(context) + renderConductingSheet(context, [])).not.toContain('<img>');
});
