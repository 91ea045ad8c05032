import { act, screen } from '@testing-library/react-native';

import { buildAgenda, buildAgendaItem } from '../../testing/meetingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { LiveTimer } from './LiveTimer';

test('the timer advances without re-rendering its parent', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-17T14:31:00Z'), doNotFake: ['queueMicrotask', 'nextTick'] });
  const item = buildAgendaItem({ elapsedSec: 5 });
  const agenda = buildAgenda({ currentItemId: item.id, currentItemStartedAt: '2027-01-17T14:30:00Z' }, [
    item,
  ]);
  const Parent = jest.fn(() => <LiveTimer agenda={agenda} item={item} />);
  await renderScreen(function TimerScreen() {
    return <Parent />;
  });
  const renderCount = Parent.mock.calls.length;

  await act(async () => jest.advanceTimersByTime(3_000));

  expect(screen.getByRole('timer')).toHaveTextContent('1:08');
  expect(Parent).toHaveBeenCalledTimes(renderCount);
  jest.useRealTimers();
});
