import { render, screen, userEvent } from '@testing-library/react-native';

import { NumberStepper } from './NumberStepper';

test('clamps a step to max', async () => {
  const onChange = jest.fn();
  await render(<NumberStepper label="Minutes" value={58} step={5} max={60} onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Increase Minutes' }));
  expect(onChange).toHaveBeenCalledWith(60);
});

test('disables the minus button at min', async () => {
  await render(<NumberStepper label="Minutes" value={1} min={1} onChange={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Decrease Minutes' })).toBeDisabled();
});
