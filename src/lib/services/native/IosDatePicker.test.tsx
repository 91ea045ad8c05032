import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function DateTimePicker(props: object) {
    return <View testID="native-picker" {...props} />;
  };
});

const selectedDate = new Date(2027, 1, 14);

async function selectDateAndPress(buttonName: string) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(<IosDatePicker mode="date" value={new Date(2027, 0, 10)} {...callbacks} />);
  await fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, selectedDate);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
  return callbacks;
}

test('Done confirms the selection', async () => {
  const { onConfirm } = await selectDateAndPress('Done');

  expect(onConfirm.mock.calls).toEqual([[selectedDate]]);
});

test('Cancel discards the selection', async () => {
  const { onConfirm, onCancel } = await selectDateAndPress('Cancel');

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
