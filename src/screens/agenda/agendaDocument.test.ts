import type { AgendaItem } from '../../lib/api/agenda';
import { TIME_ZONE } from '../../testing/fixtures';
import { buildAgenda, buildAgendaItem } from '../../testing/meetingFixtures';
import { renderAgendaDocument } from './agendaDocument';

function renderItem(item: Partial<AgendaItem>, includesNotes = true) {
  const options = {
    organizationName: 'Ward',
    timeZone: TIME_ZONE,
    getMemberName: () => undefined,
    includesNotes,
  };
  return renderAgendaDocument(buildAgenda({}, [buildAgendaItem(item)]), options);
}

test('the subtitle has the planned times in the organization’s time zone', () => {
  expect(renderItem({ minutes: 45 })).toContain('7:30 AM – 8:15 AM');
});

test('markup in a title stays text', () => {
  expect(renderItem({ title: '<img src=x>' })).not.toContain('<img');
});

test.each([
  { offRecord: false, includesNotes: true, isPrinted: true },
  { offRecord: false, includesNotes: false, isPrinted: false },
  { offRecord: true, includesNotes: true, isPrinted: false },
])('notes with %j', ({ offRecord, includesNotes, isPrinted }) => {
  expect(renderItem({ notes: 'Rent is due', offRecord }, includesNotes).includes('Rent is due')).toBe(
    isPrinted,
  );
});
