import { extractCodeDigits, parseEmailAddress } from '../../../src/models/auth/signInInput';

describe('parseEmailAddress', () => {
  it('trims the address and converts it to lower case', () => {
    expect(parseEmailAddress('  Maya+Club@Example.ORG\n')).toBe('maya+club@example.org');
  });

  it.each(['', 'maya', 'maya@example', 'maya@example..org', 'ma ya@example.org', 'a@b@c.org'])(
    'returns null for %j',
    (text) => {
      expect(parseEmailAddress(text)).toBeNull();
    },
  );
});

describe('extractCodeDigits', () => {
  it.each([
    ['a partial code', '04a8', '048'],
    ['a code with spaces', ' 048 213 ', '048213'],
    ['a code with a hyphen', '048-213', '048213'],
    ['a sentence with another number', 'For 10 minutes, your code is 048213.', '048213'],
    ['a code pasted after typed digits', '04048213', '048213'],
  ])('reads %s', (_description, text, expectedDigits) => {
    expect(extractCodeDigits(text)).toBe(expectedDigits);
  });
});
