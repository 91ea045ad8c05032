import { i18n } from '.';

test.each([
  [1, '1 minute'],
  [5, '5 minutes'],
])('selects the plural form for a count of %i', (count, expected) => {
  expect(i18n.t('common.minuteCount', { count })).toBe(expected);
});

test('leaves punctuation in interpolated values unescaped', () => {
  expect(i18n.t('common.field.create', { name: "O'Neil & Sons" })).toBe("Add “O'Neil & Sons”");
});
