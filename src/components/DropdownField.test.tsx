import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DropdownField } from './DropdownField';

const OPTIONS = [
  { value: 'jose', label: 'José Ortiz' },
  { value: 'mark', label: 'Mark Ellis' },
];

async function renderOpenDropdown() {
  const handlers = { onChange: jest.fn(), onCreate: jest.fn() };
  await render(<DropdownField label="Assignee" options={OPTIONS} value={null} {...handlers} />);
  await userEvent.press(screen.getByRole('button', { name: 'Assignee, Choose' }));
  return handlers;
}

test('reports the chosen value once and closes', async () => {
  const { onChange } = await renderOpenDropdown();
  await userEvent.press(screen.getByRole('radio', { name: 'Mark Ellis' }));
  expect(onChange.mock.calls).toEqual([['mark']]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('filters options, ignoring case and accents', async () => {
  await renderOpenDropdown();
  await userEvent.type(screen.getByRole('searchbox'), 'jose');
  expect(screen.getByRole('radio')).toHaveTextContent(/José Ortiz/);
});

test('passes a new name to onCreate, trimmed', async () => {
  const { onCreate } = await renderOpenDropdown();
  await userEvent.type(screen.getByRole('searchbox'), 'Ana Lee ');
  await userEvent.press(screen.getByRole('button', { name: 'Add “Ana Lee”' }));
  expect(onCreate).toHaveBeenCalledWith('Ana Lee');
});

test('does not offer to create an existing name', async () => {
  await renderOpenDropdown();
  await userEvent.type(screen.getByRole('searchbox'), 'mark ellis');
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});

test('reports the chosen value while a screen reader is running', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const { onChange } = await renderOpenDropdown();
  await userEvent.press(screen.getByRole('radio', { name: 'Mark Ellis' }));
  expect(onChange).toHaveBeenCalledWith('mark');
});
