import { render, screen } from '@testing-library/react-native';

import { TextScaleContext } from '../theme';
import { Text } from './Text';

test('multiplies the font size by the text scale', async () => {
  await render(
    <TextScaleContext value={2}>
      <Text>Agenda</Text>
    </TextScaleContext>,
  );
  expect(screen.getByText('Agenda')).toHaveStyle({ fontSize: 32 });
});

test('limits the text scale to maxFontSizeMultiplier', async () => {
  await render(
    <TextScaleContext value={2}>
      <Text maxFontSizeMultiplier={1.5}>Agenda</Text>
    </TextScaleContext>,
  );
  expect(screen.getByText('Agenda')).toHaveStyle({ fontSize: 24 });
});
