import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createErrorHandler } from '../../testing/fakeApi';
import { OTHER_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, MEETING_ID } from '../../testing/meetingFixtures';
import {
  buildEntry,
  buildMinutesHandlers,
  buildTranscript,
  type MinutesRecords,
  RECORDING_ID,
} from '../../testing/minutesFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MinutesScreen } from './MinutesScreen';

const TASK = buildEntry({ id: 'task', kind: 'actionItem', text: 'Book the hall' });
const RECORDED_MEETING = {
  entries: [buildEntry({ recordingId: RECORDING_ID, startSec: 5, endSec: 10 })],
  transcripts: [buildTranscript(['Good morning.', 'So we will have chili.'])],
};

async function renderReview(records: MinutesRecords, role: 'leader' | 'member' = 'leader') {
  const handlers = buildMinutesHandlers(records);
  const rendered = await renderScreen(MinutesScreen, { params: { meetingId: MEETING_ID }, role, handlers });
  await screen.findByText('Draft');
  return rendered;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function pressButton(name: string | RegExp) {
  return userEvent.press(getButton(name));
}

describe('approval', () => {
  test('is disabled while an entry is pending', async () => {
    await renderReview({ entries: [buildEntry()] });

    expect(getButton('Approve minutes')).toBeDisabled();
    expect(screen.getByText('1 entry left to review')).toBeOnTheScreen();
  });

  test('is enabled by accepting the last entry', async () => {
    await renderReview({ entries: [buildEntry()] });

    await pressButton('Accept');

    expect(getButton('Approve minutes')).toBeEnabled();
  });

  test('waits for an unfinished recording', async () => {
    await renderReview({ agenda: buildAgenda({ status: 'processing' }) });

    expect(getButton('Approve minutes')).toBeDisabled();
  });

  test('needs a connection', async () => {
    const { setOnline } = await renderReview({});

    await setOnline(false);

    expect(screen.getByText(/Approving needs a connection/)).toBeOnTheScreen();
  });

  test('says when the audio will be deleted', async () => {
    await renderReview({ transcripts: RECORDED_MEETING.transcripts });
    await screen.findByText('Read the full transcript');

    await pressButton('Approve minutes');

    expect(screen.getByText(/The audio will be deleted in 90 days/)).toBeOnTheScreen();
  });

  test('shows the server’s refusal', async () => {
    const { api } = await renderReview({});
    api.setHandlers({ 'POST /meetings/{meeting_id}/approve': createErrorHandler(409, 'entries_pending') });

    await pressButton('Approve minutes');
    await pressButton('Approve');

    expect(await screen.findByText(/Some entries still need review/)).toBeOnTheScreen();
  });
});

describe('entries', () => {
  test('undo returns a rejected entry to pending', async () => {
    await renderReview({ entries: [buildEntry({ review: 'rejected' })] });

    await pressButton('Undo');

    expect(screen.getByText('1 entry left to review')).toBeOnTheScreen();
  });

  test('an edit sends only the changed field, and accepts the entry', async () => {
    const { getQueuedMutations } = await renderReview({ entries: [buildEntry()] });

    await pressButton('Edit');
    await fireEvent.changeText(screen.getByLabelText('Wording'), 'Serve soup ');
    await pressButton('Save and accept');

    expect(getQueuedMutations().map(({ body }) => body)).toEqual([{ text: 'Serve soup', review: 'edited' }]);
  });

  test('accepting an empty mark asks for its words', async () => {
    await renderReview({ entries: [buildEntry({ text: '' })] });

    await pressButton('Accept');
    await pressButton('Save and accept');

    expect(screen.getByText('Write what the minutes should say.')).toBeOnTheScreen();
  });

  test('accepting an unassigned action item asks for a person', async () => {
    const { getQueuedMutations } = await renderReview({ entries: [TASK] });

    await pressButton('Accept');
    await pressButton(/^Assigned to/);
    await userEvent.press(await screen.findByRole('radio', { name: 'Maria Santos' }));
    await pressButton('Save and accept');

    expect(getQueuedMutations()[0]?.body).toEqual({ assigneeId: OTHER_MEMBER_ID, review: 'accepted' });
  });

  test('Accept all leaves an unassigned action item pending', async () => {
    await renderReview({ entries: [TASK, { ...TASK, id: 'assigned', assigneeId: OTHER_MEMBER_ID }] });

    await pressButton('Accept all: Suggested action items');

    expect(screen.getByText('1 entry left to review')).toBeOnTheScreen();
  });

  test('Reject all covers one section', async () => {
    const { getQueuedMutations } = await renderReview({
      entries: [buildEntry(), buildEntry({ id: 'entry-2' }), TASK],
    });

    await pressButton('Reject all: Decisions');

    expect(getQueuedMutations()[0]?.body).toEqual({ entryIds: ['entry-1', 'entry-2'], review: 'rejected' });
  });

  test('an added entry is accepted at once', async () => {
    await renderReview({});

    await pressButton('Add a decision');
    await fireEvent.changeText(screen.getByLabelText('Wording'), 'Buy chairs');
    await pressButton('Add to minutes');

    expect(within(screen.getByLabelText('Decision: Buy chairs')).getByText('Accepted')).toBeOnTheScreen();
  });

  test('undoing an action item of reopened minutes asks first', async () => {
    const { getQueuedMutations } = await renderReview({
      agenda: buildAgenda({
        status: 'review',
        reopenedAt: '2027-01-20T18:00:00Z',
        reopenedBy: OTHER_MEMBER_ID,
      }),
      entries: [{ ...TASK, review: 'accepted', assigneeId: OTHER_MEMBER_ID }],
    });

    await pressButton('Undo');

    expect(screen.getByText('Remove this action item?')).toBeOnTheScreen();
    expect(getQueuedMutations()).toEqual([]);
  });

  test('a member reads the draft without controls', async () => {
    await renderReview({ entries: [buildEntry()] }, 'member');

    expect(screen.getByText('Serve chili')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Accept|Approve|Edit|Add/ })).toBeNull();
  });
});

describe('source words', () => {
  test('open the transcript at their moment', async () => {
    const { onNavigate } = await renderReview(RECORDED_MEETING);

    await userEvent.press(await screen.findByText('“So we will have chili.”'));

    expect(onNavigate).toHaveBeenCalledWith('Transcript', {
      meetingId: MEETING_ID,
      recordingId: RECORDING_ID,
      startSec: 5,
    });
  });

  test('play from their moment', async () => {
    const { services } = await renderReview(RECORDED_MEETING);

    await userEvent.press(await screen.findByRole('button', { name: 'Play from 0:05' }));

    await waitFor(() => expect(services.playback.player.seekTo).toHaveBeenCalledWith(5));
  });
});
