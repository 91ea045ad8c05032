import { render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

test('replaces the hint with the error', async () => {
  await render(<TextField label="Title" hint="Shown on the agenda" error="Enter a title" />);
  expect(screen.getByRole('alert', { name: 'Enter a title' })).toBeOnTheScreen();
  expect(screen.queryByText('Shown on the agenda')).toBeNull();
});
