import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { ServicesProvider } from '../lib/services/ServicesContext';
import { createFakeServices } from '../testing/createFakeServices';
import { TimeField } from './TimeField';

test('reports the picked time as HH:mm', async () => {
  const onChange = jest.fn();
  await render(
    <ServicesProvider services={createFakeServices()}>
      <TimeField label="Start" value="19:00" onChange={onChange} />
    </ServicesProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Start, 7:00 PM' }));
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 0, 1, 8, 5));
  expect(onChange).toHaveBeenCalledWith('08:05');
});
