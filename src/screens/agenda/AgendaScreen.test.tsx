import { act, fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import type { Meeting } from '../../lib/api/meetings';
import type { Member } from '../../lib/api/members';
import { RecorderProvider } from '../../lib/recording/RecorderProvider';
import { OTHER_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, buildAgendaItem, MEETING_ID } from '../../testing/meetingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { AgendaScreen } from './AgendaScreen';

const AGENDA_ENDPOINT = 'GET /meetings/{meeting_id}/agenda';
const budget = buildAgendaItem({ id: 'budget', title: 'Budget', createdBy: OTHER_MEMBER_ID });
const choir = buildAgendaItem({ id: 'choir', title: 'Choir' });
const startedAt = '2020-01-05T14:30:00Z';
const liveMeeting = {
  status: 'live',
  currentItemId: budget.id,
  startedAt,
  currentItemStartedAt: startedAt,
} as const;

// The test renderer has no native scroll view for the sortable list to observe.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

async function renderAgenda(meeting: Partial<Meeting> = {}, role: Member['role'] = 'leader') {
  const context = await renderScreen(AgendaScreen, {
    params: { meetingId: MEETING_ID },
    role,
    wrapper: RecorderProvider,
    handlers: {
      [AGENDA_ENDPOINT]: buildAgenda(meeting, [budget, choir]),
      'GET /meetings/{meeting_id}/draft-entries': [],
      'GET /action-items': { items: [], nextCursor: null },
    },
  });
  await screen.findByText('Choir');
  return context;
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

describe('planning', () => {
  test('the summary has the planned end time', async () => {
    await renderAgenda();
    expect(screen.getByText('Ends at 7:50 AM')).toBeOnTheScreen();
  });

  test('an item needs a title', async () => {
    const { getQueuedMutations } = await renderAgenda();
    await pressButton('Add item');
    await pressButton('Save');
    expect(screen.getByText('Give this item a title.')).toBeOnTheScreen();
    expect(getQueuedMutations()).toEqual([]);
  });

  test('an edit carries only the changed field', async () => {
    const { getQueuedMutations } = await renderAgenda();
    await pressButton(/^Choir/);
    await fireEvent(screen.getByRole('switch', { name: 'Off the record' }), 'valueChange', true);
    await pressButton('Save');
    expect(getQueuedMutations().map(({ body }) => body)).toEqual([{ offRecord: true }]);
  });

  test('a poll leaves typed text alone', async () => {
    const { api, session } = await renderAgenda();
    await pressButton(/^Choir/);
    await fireEvent.changeText(screen.getByLabelText('Notes'), 'Half a sent');
    api.setHandlers({
      [AGENDA_ENDPOINT]: buildAgenda(liveMeeting, [budget, { ...choir, notes: 'From Maria' }]),
    });
    await act(() => session.queryClient.invalidateQueries());
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a sent');
  });

  test('a screen reader action moves an item', async () => {
    const { getQueuedMutations } = await renderAgenda();
    await fireEvent(screen.getByRole('button', { name: /^Budget/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    expect(getQueuedMutations()).toMatchObject([
      { path: { item_id: budget.id }, body: { afterItemId: choir.id } },
    ]);
  });

  test('a member can only read another person’s item', async () => {
    await renderAgenda({}, 'member');
    await pressButton(/^Budget/);
    expect(screen.getByText(/Only a leader or the person who added/)).toBeOnTheScreen();
  });

  test('a member cannot start the meeting', async () => {
    await renderAgenda({}, 'member');
    expect(screen.queryByRole('button', { name: 'Start meeting' })).toBeNull();
  });

  test('a draft is scheduled before it can start', async () => {
    await renderAgenda({ status: 'draft' });
    await pressButton('Schedule meeting');
    expect(screen.getByRole('button', { name: 'Start meeting' })).toBeOnTheScreen();
  });

  test('an approved agenda has no drag handles', async () => {
    await renderAgenda({ status: 'approved', startedAt });
    expect(screen.queryByTestId('drag-handle')).toBeNull();
  });

  test('the calendar event has no agenda content', async () => {
    const { services } = await renderAgenda();
    await pressButton('Add to calendar');
    expect(services.calendar.addEvent).toHaveBeenCalledWith({
      title: 'Ward Council',
      location: 'Council room',
      startsAt: new Date('2027-01-17T14:30:00Z'),
      endsAt: new Date('2027-01-17T15:00:00Z'),
    });
  });
});

describe('live mode', () => {
  test('Next finishes the current item and opens the following one', async () => {
    await renderAgenda(liveMeeting);
    await pressButton('Next item');
    expect(screen.getByRole('heading', { name: 'Choir' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Budget is done' })).toBeChecked();
  });

  test('Previous reopens the finished item', async () => {
    await renderAgenda(liveMeeting);
    await pressButton('Next item');
    await pressButton('Previous item, Budget');
    expect(screen.getByRole('heading', { name: 'Budget' })).toBeOnTheScreen();
  });

  test('one tap by a member marks a decision against the current item', async () => {
    const { getQueuedMutations } = await renderAgenda(liveMeeting, 'member');
    await pressButton('Decision');
    expect(getQueuedMutations()).toMatchObject([
      { body: { kind: 'decision', agendaItemId: budget.id, markedAt: expect.any(String) } },
    ]);
  });

  test('attendance starts with the series’ members present', async () => {
    await renderAgenda(liveMeeting);
    await pressButton(/^Attendance/);
    await fireEvent.press(screen.getByRole('checkbox', { name: /Maria Santos/ }));
    await pressButton('Done');
    expect(screen.getByText('1 of 2 present')).toBeOnTheScreen();
  });

  test('an item checked while ending is finished before the meeting ends', async () => {
    const { getQueuedMutations } = await renderAgenda(liveMeeting);
    await pressButton('End meeting');
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Budget' }));
    await pressButton('End meeting');
    expect(getQueuedMutations()).toMatchObject([
      { path: { item_id: budget.id }, body: { done: true } },
      { endpoint: 'POST /meetings/{meeting_id}/end' },
    ]);
  });
});
