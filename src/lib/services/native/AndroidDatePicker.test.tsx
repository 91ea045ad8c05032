import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker({ onConfirm = jest.fn(), onCancel = jest.fn() } = {}) {
  return <AndroidDatePicker mode="date" value={new Date()} onConfirm={onConfirm} onCancel={onCancel} />;
}

beforeEach(() => jest.clearAllMocks());

test('a re-render does not reopen the dialog', async () => {
  const { rerender } = await render(createPicker());
  await rerender(createPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the selection goes to the latest onConfirm', async () => {
  const onConfirm = jest.fn();
  const date = new Date(2027, 1, 14);
  const { rerender } = await render(createPicker());
  await rerender(createPicker({ onConfirm }));
  openDialog.mock.lastCall?.[0].onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onConfirm).toHaveBeenCalledWith(date);
});

test('dismissing the dialog cancels', async () => {
  const onCancel = jest.fn();
  await render(createPicker({ onCancel }));
  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(onCancel).toHaveBeenCalled();
});

test('unmounting closes the dialog', async () => {
  const { unmount } = await render(createPicker());
  await unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
