import { normalizeDisplayName, validateDisplayName } from '../../../src/models/auth/displayName';

describe('normalizeDisplayName', () => {
  it('collapses whitespace and control characters', () => {
    expect(normalizeDisplayName(' Maya \n\0 Reef\t')).toBe('Maya Reef');
  });
});

describe('validateDisplayName', () => {
  it('returns required for an empty name', () => {
    expect(validateDisplayName('')).toBe('required');
  });

  it('accepts 120 code points that take 240 UTF-16 units', () => {
    expect(validateDisplayName('🐢'.repeat(120))).toBeNull();
  });

  it('returns tooLong for 121 characters', () => {
    expect(validateDisplayName('a'.repeat(121))).toBe('tooLong');
  });
});
