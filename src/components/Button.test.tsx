import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledWith();
});

test.each(['isPending', 'isDisabled'])('ignores a press while %s', async (propName) => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});
