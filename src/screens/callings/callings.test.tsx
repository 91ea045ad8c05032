import { fireEvent, screen } from '@testing-library/react-native';

import { buildCalling, buildCallingHandlers, buildExtendedCalling } from '../../testing/callingFixtures';
import { createErrorHandler } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { CallingDetailScreen } from './CallingDetailScreen';
import { CallingEditorScreen } from './CallingEditorScreen';
import { CallingListScreen } from './CallingListScreen';
import { formatTimeServed } from './presentation';

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

function renderDetail(calling = buildCalling(), role: 'leader' | 'member' = 'leader') {
  return renderScreen(CallingDetailScreen, {
    role,
    params: { callingId: calling.id },
    handlers: buildCallingHandlers([calling]),
  });
}

test.each([
  ['2020-01-17', '12 days'],
  ['2021-01-05', '1 year'],
  ['2022-02-06', '2 years, 1 month'],
])('time served until %s is %s', (endDate, expected) => {
  expect(formatTimeServed('2020-01-05', endDate)).toBe(expected);
});

test('a refused calling shows no access', async () => {
  const handlers = { 'GET /callings': createErrorHandler(403, 'not_visible') };
  await renderScreen(CallingDetailScreen, { params: { callingId: 'hidden' }, handlers });
  expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen();
});

describe('the list', () => {
  const handlers = buildCallingHandlers([buildCalling(), buildExtendedCalling()]);

  test('shows a candidate only under In progress', async () => {
    await renderScreen(CallingListScreen, { handlers });
    await screen.findByText('Laura Chen');
    expect(screen.queryByText('Grace Kim')).toBeNull();
    await fireEvent.press(screen.getByRole('tab', { name: /In progress/ }));
    expect(await screen.findByText('Grace Kim')).toBeOnTheScreen();
  });

  test('offers a member no way to add a calling', async () => {
    await renderScreen(CallingListScreen, { handlers, role: 'member' });
    await screen.findByText('Laura Chen');
    expect(screen.queryByRole('button', { name: 'New calling' })).toBeNull();
  });

  test('loads every page', async () => {
    const pages = [
      { items: [buildCalling()], nextCursor: 'next' },
      { items: [buildCalling({ id: 'other', memberName: 'Owen Price' })], nextCursor: null },
    ];
    await renderScreen(CallingListScreen, {
      handlers: { ...handlers, 'GET /callings': () => pages.shift()! },
    });
    expect(await screen.findByText('Owen Price')).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  test('shows a step before the server has it', async () => {
    await renderDetail(buildExtendedCalling());
    await pressButton('Mark as sustained');
    await pressButton('Confirm');
    expect(await screen.findByRole('button', { name: 'Mark as set apart' })).toBeOnTheScreen();
  });

  test('undoes the latest step', async () => {
    await renderDetail();
    await pressButton('Undo “Sustained”');
    expect(await screen.findByRole('button', { name: 'Mark as sustained' })).toBeOnTheScreen();
  });

  test('refuses a step in the future', async () => {
    await renderDetail();
    await pressButton('Mark as set apart');
    await pressButton(/^Set apart, /);
    await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2190, 0, 1));
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('plans a release without releasing', async () => {
    const { getQueuedMutations } = await renderDetail();
    await pressButton('Plan a release');
    await pressButton('Save plan');
    expect(getQueuedMutations()).toMatchObject([{ endpoint: 'PUT /callings/{calling_id}/planned-release' }]);
  });

  test('says so when the calling is hidden', async () => {
    await renderScreen(CallingDetailScreen, {
      params: { callingId: 'hidden' },
      handlers: buildCallingHandlers([]),
    });
    expect(await screen.findByText('You don’t have access to this')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('names each missing field', async () => {
    await renderScreen(CallingEditorScreen, { handlers: buildCallingHandlers([]) });
    await pressButton('Save');
    expect(screen.getAllByText(/^Choose or type an? /)).toHaveLength(3);
  });

  test('sends only what changed', async () => {
    const { getQueuedMutations } = await renderScreen(CallingEditorScreen, {
      params: { callingId: 'calling-1' },
      handlers: buildCallingHandlers([buildCalling()]),
    });
    await pressButton(/^Sustained, /);
    await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2020, 0, 12, 12));
    await pressButton('Save');
    expect(getQueuedMutations()[0]?.body).toEqual({ sustainedAt: '2020-01-12' });
  });
});
