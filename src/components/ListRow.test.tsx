import { render, screen, userEvent } from '@testing-library/react-native';

import { Checkbox } from './Checkbox';
import { ListRow } from './ListRow';

test('a press on the leading control does not press the row', async () => {
  const onPress = jest.fn();
  const onChange = jest.fn();
  await render(
    <ListRow
      title="Book the hall"
      onPress={onPress}
      leadingControl={<Checkbox label="Done" isChecked={false} onChange={onChange} />}
    />,
  );
  await userEvent.press(screen.getByRole('checkbox'));
  expect(onChange).toHaveBeenCalledWith(true);
  expect(onPress).not.toHaveBeenCalled();
});

test('is not a button without onPress', async () => {
  await render(<ListRow title="Book the hall" />);
  expect(screen.queryByRole('button')).toBeNull();
});
