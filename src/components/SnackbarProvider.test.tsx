import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SnackbarProvider, useSnackbar } from './SnackbarProvider';

jest.useFakeTimers();

async function renderSnackbar() {
  const { result } = await renderHook(useSnackbar, { wrapper: SnackbarProvider });
  return result.current;
}

test('Undo runs the callback and hides the bar', async () => {
  const onUndo = jest.fn();
  const { showUndo } = await renderSnackbar();
  await act(() => showUndo('Item removed', onUndo));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Item removed')).toBeNull();
});

test('hides the undo bar after ten seconds', async () => {
  const { showUndo } = await renderSnackbar();
  await act(() => showUndo('Item removed', jest.fn()));
  await act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText('Item removed')).toBeNull();
});

test('restarts the timeout for a replacement message', async () => {
  const { showUndo } = await renderSnackbar();
  await act(() => showUndo('Item removed', jest.fn()));
  await act(() => jest.advanceTimersByTime(9_000));
  await act(() => showUndo('Item removed', jest.fn()));
  await act(() => jest.advanceTimersByTime(9_000));
  expect(screen.getByText('Item removed')).toBeOnTheScreen();
});

test('announces the message to screen readers', async () => {
  const { showMessage } = await renderSnackbar();
  await act(() => showMessage('Saved'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
