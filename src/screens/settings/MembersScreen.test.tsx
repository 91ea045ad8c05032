import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MembersScreen } from './MembersScreen';

const MEMBERS = [
  buildMember(),
  buildMember({ id: 'jose', displayName: 'José Núñez', hasAccount: false }),
  buildMember({ id: 'will', displayName: 'Will Carter', active: false }),
  buildMember({ id: 'deleted', displayName: 'Former member', active: false, isAnonymized: true }),
];

test('lists deactivated members for an admin, and no deleted account', async () => {
  await renderScreen(MembersScreen, { role: 'admin', handlers: { 'GET /members': MEMBERS } });

  expect(await screen.findByText('Will Carter')).toBeOnTheScreen();
  expect(screen.queryByText('Former member')).toBeNull();
});

test('searches without accents', async () => {
  await renderScreen(MembersScreen, { handlers: { 'GET /members': MEMBERS } });

  await fireEvent.changeText(await screen.findByLabelText('Search members'), 'nunez');

  expect(screen.getByText('José Núñez')).toBeOnTheScreen();
  expect(screen.queryByText('Daniel Okafor')).toBeNull();
});

test('shows a name that a leader adds while offline', async () => {
  const { setOnline } = await renderScreen(MembersScreen);
  await fireEvent.press(await screen.findByRole('button', { name: 'Add people' }));
  await setOnline(false);

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Sam Ortiz');
  await fireEvent.press(screen.getByRole('button', { name: 'Add' }));

  expect(await screen.findByText('Sam Ortiz')).toBeOnTheScreen();
});
