import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Sheet } from './Sheet';
import { Text } from './Text';

async function renderSheet({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const onClose = jest.fn();
  await render(
    <Sheet title="Edit item" onClose={onClose} hasUnsavedChanges={hasUnsavedChanges}>
      <Text>Body</Text>
    </Sheet>,
  );
  return onClose;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('closes at once without unsaved changes', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: false });
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes after the user discards unsaved changes', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });
  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open when the user keeps editing', async () => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
});

test("asks before Android's back button discards changes", async () => {
  await renderSheet({ hasUnsavedChanges: true });
  await fireEvent(screen.getByLabelText('Edit item'), 'requestClose');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
