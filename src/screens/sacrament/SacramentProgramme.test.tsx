import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCalling,
  buildExtendedCalling,
  buildProgramme,
  buildProgrammeHandlers,
} from '../../testing/callingFixtures';
import type { FakeHandlers } from '../../testing/fakeApi';
import { CURRENT_MEMBER_ID, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { MEETING_ID } from '../../testing/meetingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { SacramentProgramme } from './SacramentProgramme';

function renderProgramme(handlers: FakeHandlers = {}, role: 'leader' | 'member' = 'leader') {
  return renderScreen(() => <SacramentProgramme meetingId={MEETING_ID} />, {
    role,
    handlers: { ...buildProgrammeHandlers(buildProgramme()), ...handlers },
  });
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('a fast Sunday hides the speakers before the server has the change', async () => {
  await renderProgramme();
  await pressButton(/Regular meeting/);
  await fireEvent.press(screen.getByRole('radio', { name: /Fast and testimony/ }));
  await pressButton('Save');
  expect(screen.queryByText('Speaker')).toBeNull();
});

test('a hymn can be typed when the list is empty', async () => {
  const { getQueuedMutations } = await renderProgramme();
  await pressButton(/Opening hymn/);
  await fireEvent.changeText(screen.getByRole('searchbox'), '2 Morning Song');
  await pressButton('Use “2 · Morning Song”');
  expect(getQueuedMutations()[0]?.body).toEqual({ hymnNumber: 2, hymnTitle: 'Morning Song' });
});

test('the person picker sorts by who prayed longest ago', async () => {
  await renderProgramme({
    'GET /participation': [
      { memberId: CURRENT_MEMBER_ID, activity: 'prayer', lastDate: '2020-02-02', nextDate: null },
      { memberId: OTHER_MEMBER_ID, activity: 'prayer', lastDate: '2019-05-05', nextDate: null },
    ],
  });
  await pressButton(/Invocation/);
  await screen.findByText('Last prayed May 5, 2019');
  await fireEvent.press(screen.getByRole('radio', { name: 'Longest ago first' }));
  await fireEvent.press(screen.getAllByRole('button', { name: /Last prayed/ })[0]!);
  expect(await screen.findByRole('button', { name: /Invocation.*Maria Santos/ })).toBeOnTheScreen();
});

test('a removed part can be restored offline', async () => {
  await renderProgramme();
  await pressButton(/Speaker/);
  await pressButton('Remove from the programme');
  expect(screen.queryByText('Speaker')).toBeNull();
  await pressButton('Undo');
  expect(screen.getByText('Speaker')).toBeOnTheScreen();
});

test('a member cannot open a part', async () => {
  await renderProgramme({}, 'member');
  await screen.findByText('Invocation');
  expect(screen.queryByRole('button', { name: /Invocation/ })).toBeNull();
});

describe('ward business', () => {
  const callings = [buildCalling({ plannedReleaseDate: '2020-03-01' }), buildExtendedCalling()];

  test('confirms only the checked items, on the meeting’s date', async () => {
    const { getQueuedMutations } = await renderProgramme(buildProgrammeHandlers(buildProgramme(), callings));
    await pressButton('Confirm what was announced');
    await fireEvent.press(screen.getByRole('checkbox', { name: /Grace Kim/ }));
    await pressButton('Confirm 1 item');
    expect(getQueuedMutations()[0]?.body).toEqual({
      date: '2020-03-08',
      releasedCallingIds: ['calling-1'],
      sustainedCallingIds: [],
    });
  });

  test('offers an action item after the sustaining, without the person’s name', async () => {
    const { getQueuedMutations } = await renderProgramme(buildProgrammeHandlers(buildProgramme(), callings));
    await pressButton('Confirm what was announced');
    await pressButton('Confirm 2 items');
    await pressButton('Add action item');
    expect(getQueuedMutations()).toMatchObject([
      { endpoint: 'POST /programmes/{meeting_id}/ward-business' },
      { endpoint: 'POST /action-items', body: { title: 'Set apart the new Primary Teacher' } },
    ]);
  });

  test('cannot be confirmed before the meeting', async () => {
    await renderProgramme(
      buildProgrammeHandlers(buildProgramme({ startsAt: '2190-01-03T17:00:00Z' }), callings),
    );
    await screen.findByText('Grace Kim');
    expect(screen.queryByRole('button', { name: 'Confirm what was announced' })).toBeNull();
  });
});
