import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Agenda } from '../../lib/api/agenda';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { createErrorHandler } from '../../testing/fakeApi';
import { CURRENT_MEMBER_ID, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, buildAgendaItem, MEETING_ID } from '../../testing/meetingFixtures';
import { buildEntry, buildMinutesHandlers } from '../../testing/minutesFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MinutesScreen } from '../review/MinutesScreen';
import { buildOutline } from './minutesOutline';

const params = { meetingId: MEETING_ID };
const APPROVED_AGENDA: Agenda = {
  ...buildAgenda({ status: 'approved', approvedBy: OTHER_MEMBER_ID, approvedAt: '2027-01-18T03:00:00Z' }, [
    buildAgendaItem({ title: 'Ward dinner', minutes: 10, elapsedSec: 14 * 60, done: true }),
    buildAgendaItem({ id: 'item-2', title: 'Budget' }),
  ]),
  attendance: [
    { memberId: CURRENT_MEMBER_ID, present: false },
    { memberId: OTHER_MEMBER_ID, present: true },
  ],
};

async function renderMinutes(entries: DraftEntry[] = [], role: 'leader' | 'admin' = 'leader') {
  const handlers = buildMinutesHandlers({ agenda: APPROVED_AGENDA, entries });
  const rendered = await renderScreen(MinutesScreen, { params, role, handlers });
  await screen.findByText(/Approved by Maria Santos on Jan 17, 2027/);
  return rendered;
}

async function sharePdf(entries: DraftEntry[]) {
  const { services } = await renderMinutes(entries);
  await userEvent.press(screen.getByRole('button', { name: 'Print or share' }));
  await userEvent.press(screen.getByRole('button', { name: /PDF/ }));
  await waitFor(() => expect(services.printing.sharePdf).toHaveBeenCalled());
  return jest.mocked(services.printing.sharePdf).mock.lastCall![0].html;
}

test('a rejected entry is not in the minutes', async () => {
  await renderMinutes([
    buildEntry({ review: 'edited' }),
    buildEntry({ id: 'entry-2', text: 'Serve soup', review: 'rejected' }),
  ]);

  expect(screen.getByText('Serve chili')).toBeOnTheScreen();
  expect(screen.queryByText('Serve soup')).toBeNull();
});

test('an entry without an agenda item is under Other business', async () => {
  await renderMinutes([buildEntry({ review: 'accepted' })]);

  expect(screen.getByRole('heading', { name: '3. Other business' })).toBeOnTheScreen();
});

test('an agenda item that never came up is labelled', async () => {
  await renderMinutes();

  expect(screen.getAllByText('Not reached')).toHaveLength(1);
});

test('a part of a sacrament meeting counts as reached without being stepped through', () => {
  const { blocks } = buildOutline(APPROVED_AGENDA, [], true);

  expect(blocks.map(({ isReached }) => isReached)).toEqual([true, true]);
});

test('attendance names who was absent', async () => {
  await renderMinutes();

  expect(screen.getByText('Absent: Daniel Okafor')).toBeOnTheScreen();
});

test('the chart compares planned and actual time', async () => {
  await renderMinutes();

  expect(screen.getByLabelText('Ward dinner: planned 10 minutes, took 14')).toBeOnTheScreen();
});

test('the PDF names an action item’s assignee and due date', async () => {
  const values = { assigneeId: OTHER_MEMBER_ID, dueDate: '2027-02-01' };

  const html = await sharePdf([buildEntry({ kind: 'actionItem', review: 'accepted', ...values })]);

  expect(html).toContain('Maria Santos · Due Feb 1, 2027');
});

test('the PDF keeps an entry’s markup as text', async () => {
  const html = await sharePdf([buildEntry({ text: '<img src=x>', review: 'accepted' })]);

  expect(html).toContain('&#60;img src=x&#62;');
});

test('a leader cannot reopen the minutes', async () => {
  await renderMinutes();

  expect(screen.queryByRole('button', { name: 'Reopen minutes' })).toBeNull();
});

test('reopening shows the draft and who reopened it', async () => {
  const { api } = await renderMinutes([], 'admin');
  const reopening = { reopenedBy: CURRENT_MEMBER_ID, reopenedAt: '2027-01-20T18:00:00Z' };
  api.setHandlers({
    'POST /meetings/{meeting_id}/reopen': () =>
      api.setHandlers({
        'GET /meetings/{meeting_id}/agenda': buildAgenda({ status: 'review', ...reopening }),
      }),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Reopen minutes' }));
  await userEvent.press(screen.getByRole('button', { name: 'Reopen' }));

  expect(await screen.findByText('Reopened by Daniel Okafor on Jan 20, 2027')).toBeOnTheScreen();
});

test('a meeting that has not ended has no minutes', async () => {
  const handlers = buildMinutesHandlers({ agenda: buildAgenda({ status: 'live' }), entries: [buildEntry()] });

  await renderScreen(MinutesScreen, { params, handlers });

  expect(await screen.findByText('No minutes yet')).toBeOnTheScreen();
});

test('a hidden meeting says who can see it', async () => {
  const handlers = { 'GET /meetings/{meeting_id}/agenda': createErrorHandler(403, 'not_visible') };

  await renderScreen(MinutesScreen, { params, handlers });

  expect(await screen.findByText(/Only the people in this meeting/)).toBeOnTheScreen();
});
