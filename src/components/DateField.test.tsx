import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { ServicesProvider } from '../lib/services/ServicesContext';
import { createFakeServices } from '../testing/createFakeServices';
import { DateField } from './DateField';

async function renderDateField(props: Partial<ComponentProps<typeof DateField>> = {}) {
  const onChange = jest.fn();
  await render(
    <ServicesProvider services={createFakeServices()}>
      <DateField label="Due" value="2027-01-12" onChange={onChange} {...props} />
    </ServicesProvider>,
  );
  return onChange;
}

async function openPicker() {
  await userEvent.press(screen.getByRole('button', { name: 'Due, Tue, Jan 12, 2027' }));
  return screen.getByTestId('date-picker');
}

test('reports the picked day in local time', async () => {
  const onChange = await renderDateField();
  await fireEvent(await openPicker(), 'confirm', new Date(2027, 1, 3, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});

test('closes the picker without a change on cancel', async () => {
  const onChange = await renderDateField();
  await fireEvent(await openPicker(), 'cancel');
  expect(screen.queryByTestId('date-picker')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});

test('opens at minimumDate when the value is earlier', async () => {
  await renderDateField({ minimumDate: '2027-03-01' });
  expect(await openPicker()).toHaveProp('value', new Date(2027, 2, 1));
});

test('reports null when cleared', async () => {
  const onChange = await renderDateField({ isClearable: true });
  await userEvent.press(screen.getByRole('button', { name: 'Clear Due' }));
  expect(onChange).toHaveBeenCalledWith(null);
});
