import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog } from './ConfirmDialog';

test.each([
  [false, 1],
  [true, 0],
])(
  "with isPending=%s, Android's back button calls onCancel %i times",
  async (isPending, expectedCallCount) => {
    const onCancel = jest.fn();
    await render(
      <ConfirmDialog
        title="Approve minutes?"
        confirmLabel="Approve"
        isPending={isPending}
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );
    await fireEvent(screen.getByLabelText('Approve minutes?'), 'requestClose');
    expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
  },
);
