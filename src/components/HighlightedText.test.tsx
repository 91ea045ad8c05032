import { render, screen } from '@testing-library/react-native';

import { lightTheme } from '../theme';
import { HighlightedText } from './HighlightedText';

test('highlights a word of the query, ignoring case and punctuation', async () => {
  await render(<HighlightedText text="Youth Budget review" query="(budget" />);
  expect(screen.getByText('Budget')).toHaveStyle({ backgroundColor: lightTheme.tints.warning.background });
});

test('keeps the text intact when ranges overlap', async () => {
  await render(
    <HighlightedText
      text="Youth budget"
      ranges={[
        { start: 3, end: 8 },
        { start: 0, end: 5 },
      ]}
    />,
  );
  expect(screen.getByText('Youth budget')).toBeOnTheScreen();
});
