import { render, screen, userEvent } from '@testing-library/react-native';

import { ActionSheet } from './ActionSheet';

test('closes before it runs the chosen action', async () => {
  const calls: string[] = [];
  await render(
    <ActionSheet
      title="Meeting"
      onClose={() => calls.push('close')}
      actions={[{ label: 'Edit', onPress: () => calls.push('edit') }]}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));
  expect(calls).toEqual(['close', 'edit']);
});
