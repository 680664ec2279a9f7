import {
  convertQuantityInput,
  parseQuantity,
  parseWholeNumber,
} from '../../../src/models/input/numberInput';

describe('parseWholeNumber', () => {
  const range = { min: 1, max: 600 };

  it.each([1, 600])('accepts the limit %d', (value) => {
    expect(parseWholeNumber(String(value), range, '.')).toEqual({ ok: true, value });
  });

  it.each(['0', '601'])('reports %s as out of range', (text) => {
    expect(parseWholeNumber(text, range, '.')).toEqual({
      ok: false,
      error: { code: 'outOfRange', range },
    });
  });

  it.each(['2.5', '1.000'])('rejects the separator in %s', (text) => {
    expect(parseWholeNumber(text, range, '.')).toEqual({
      ok: false,
      error: { code: 'notWholeNumber' },
    });
  });
});

describe('parseQuantity', () => {
  const range = { min: 0, max: 60, quantity: 'length' } as const;

  it('returns 30.48 m for 100 ft', () => {
    expect(parseQuantity({ text: '100', units: 'imperial' }, range, '.')).toEqual({
      ok: true,
      value: 30.48,
    });
  });

  it('reports 197 ft as above a limit of 60 m', () => {
    expect(parseQuantity({ text: '197', units: 'imperial' }, range, '.')).toMatchObject({
      error: { code: 'outOfRange' },
    });
  });
});

describe('convertQuantityInput', () => {
  it('keeps the typed text in the same units', () => {
    const input = { text: '2,50', units: 'metric' } as const;
    expect(convertQuantityInput(input, 'weight', 'metric', '.')).toEqual(input);
  });

  it('converts to two decimals with the given separator', () => {
    expect(
      convertQuantityInput({ text: '33', units: 'imperial' }, 'length', 'metric', ','),
    ).toEqual({ text: '10,06', units: 'metric' });
  });

  it('keeps unreadable text in its own units', () => {
    const input = { text: '3..3', units: 'imperial' } as const;
    expect(convertQuantityInput(input, 'length', 'metric', '.')).toEqual(input);
  });
});
