import { render, screen } from '@testing-library/react-native';

import { ListScreen } from './ListScreen';
import { Text } from './Text';

// FlashList sets state in an animation frame, which real timers would run outside act().
jest.useFakeTimers();

function renderList(names: string[]) {
  return render(
    <ListScreen
      data={names}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>Nobody yet</Text>}
    />,
  );
}

test('renders its items', async () => {
  await renderList(['Maria Ortiz']);
  expect(await screen.findByText('Maria Ortiz')).toBeOnTheScreen();
});

test('renders the empty element when there are no items', async () => {
  await renderList([]);
  expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
});
