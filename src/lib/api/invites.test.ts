import { findLinkedCode, parseInviteCode } from './invites';

test.each([
  'k7m 2qx',
  ' K7M-2QX\n',
  'councilbook://invite/k7m2qx',
  'Join Cedar Ridge Ward, or open https://example.org/open/invite/K7M2QX on your phone.',
])('reads the code from %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7M2QX');
});

test('finds no code in a link to another screen', () => {
  expect(findLinkedCode('councilbook://settings/invites')).toBeNull();
});
