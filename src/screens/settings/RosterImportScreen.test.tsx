import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '../../lib/api/endpoints';
import { FileTooLargeError } from '../../lib/services/FileTooLargeError';
import { renderScreen } from '../../testing/renderScreen';
import { RosterImportScreen } from './RosterImportScreen';

const RESULT: Schemas['RosterResult'] = {
  people: [{ lineNumber: 2, displayName: 'Chidi Abara', email: null, matchedName: null }],
  problems: [{ lineNumber: 3, cause: 'invalidEmail', value: 'erik@example' }],
};

function renderImport() {
  return renderScreen(RosterImportScreen, {
    role: 'admin',
    handlers: { 'POST /roster/preview': RESULT, 'POST /roster/import': RESULT },
  });
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('names the line and cause of a problem', async () => {
  await renderImport();

  await fireEvent.changeText(screen.getByLabelText('Member list'), 'Abara, Chidi');
  await pressButton('Preview');

  expect(await screen.findByText('Line 3')).toBeOnTheScreen();
  expect(screen.getByText('“erik@example” isn’t an email address.')).toBeOnTheScreen();
});

test('imports the file that was previewed', async () => {
  const { api, services } = await renderImport();
  services.documents.pickTextFile.mockResolvedValue({ name: 'roster.csv', base64: 'QWJhcmE=' });

  await pressButton('Choose a CSV file');
  await pressButton('Add 1 person');

  await screen.findByText('1 person was added');
  expect(api.getRequests('POST /roster/import')).toMatchObject([{ body: { fileBase64: 'QWJhcmE=' } }]);
});

test('explains a file that is too large', async () => {
  const { services } = await renderImport();
  services.documents.pickTextFile.mockRejectedValue(new FileTooLargeError(2_000_000));

  await pressButton('Choose a CSV file');

  expect(await screen.findByText('That’s too large to send.')).toBeOnTheScreen();
});
