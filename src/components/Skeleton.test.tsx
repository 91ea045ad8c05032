import { act, render, screen } from '@testing-library/react-native';

import { Skeleton } from './Skeleton';

jest.useFakeTimers();

test.each([
  [1_900, 0],
  [2_000, 1],
])('after %i ms shows %i spinners', async (elapsedMs, expectedCount) => {
  await render(<Skeleton />);
  await act(() => jest.advanceTimersByTime(elapsedMs));
  expect(screen.queryAllByTestId('skeleton-spinner', { includeHiddenElements: true })).toHaveLength(
    expectedCount,
  );
});
