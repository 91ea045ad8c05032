import { render, screen, userEvent } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'mine', label: 'Mine', count: 0 },
  { value: 'all', label: 'All' },
];

test('names the selected tab with its count, including zero', async () => {
  await render(<SegmentedControl options={OPTIONS} value="mine" onChange={jest.fn()} />);
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Mine 0');
});

test('reports the value of the pressed tab', async () => {
  const onChange = jest.fn();
  await render(<SegmentedControl options={OPTIONS} value="mine" onChange={onChange} />);
  await userEvent.press(screen.getByRole('tab', { name: 'All' }));
  expect(onChange).toHaveBeenCalledWith('all');
});
