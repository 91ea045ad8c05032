import { render, screen, userEvent } from '@testing-library/react-native';

import { SearchField } from './SearchField';

test('clears the query', async () => {
  const onChangeText = jest.fn();
  await render(<SearchField value="budget" onChangeText={onChangeText} />);
  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});
