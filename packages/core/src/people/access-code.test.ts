import { expect, test } from 'vitest';
import { accessCode, linkTo, readLink } from './access-code';

const CODE = 'ABCD-EFGH-JKMN-2345';
const LINK = 'https://debris.example.org:8443/redeem#ABCD-EFGH-JKMN-2345';

test.each([CODE, 'abcdefghjkmn2345', ' abcd efgh\u00a0jkmn 2345\n', 'Ab–cd—EFGH.jkmn_2345', LINK])(
  'reads a code typed as %j',
  (typed) => expect(accessCode.parse(typed)).toBe(CODE),
);

test.each([
  ['ABCD-EFGH-JKMN', 'A code has 16 letters and digits'],
  ['ABCD-EFGH-JKMN-234O', 'A code never has 0, 1, I, L, O or U. Look again'],
  ['A'.repeat(501), 'This is too long to be a code'],
])('names what is wrong with a mistyped code (%#)', (typed, message) => {
  expect(accessCode.safeParse(typed).error?.issues[0]?.message).toBe(message);
});

test('the printed link keeps its form', () => {
  const parts = { serverUrl: 'https://debris.example.org:8443', code: CODE };
  expect(linkTo(parts)).toBe(LINK);
  expect(readLink(LINK)).toEqual(parts);
});

test.each([
  'DEMO-7F2A-000123',
  `https://debris.example.org@example.net/redeem#${CODE}`,
  `https://debris.example.org/other#${CODE}`,
  'https://debris.example.org/redeem#ABCD',
])('%s is not a link to a code', (text) => expect(readLink(text)).toBeNull());
