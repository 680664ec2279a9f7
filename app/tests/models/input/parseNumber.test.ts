import fc from 'fast-check';
import { formatInputNumber, parseNumber } from '../../../src/models/input/parseNumber';

describe.each(['.', ','] as const)('parseNumber with the decimal separator "%s"', (separator) => {
  it.each([
    ['12', 12],
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['  7 ', 7],
    [',5', 0.5],
    ['2.', 2],
    ['0,250', 0.25],
    ['−3', -3],
    ['١٢٫٥', 12.5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1\u202f250', 1250],
    ['1,000,000', 1_000_000],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseNumber(text, separator)).toEqual({ ok: true, value });
  });

  it.each(['4 m', '1e3', '0x10', 'Infinity', '1,2,3', '2 5', '.', '-'])('rejects "%s"', (text) => {
    expect(parseNumber(text, separator)).toEqual({ ok: false, error: { code: 'invalidNumber' } });
  });

  it('reports blank text as required', () => {
    expect(parseNumber('  ', separator)).toEqual({ ok: false, error: { code: 'required' } });
  });

  it('reads back what formatInputNumber writes', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000_000), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseNumber(formatInputNumber(value, separator), separator)).toEqual({
          ok: true,
          value,
        });
      }),
    );
  });
});

it('reads "1,250" as 1.25 where the comma is the decimal separator', () => {
  expect(parseNumber('1,250', ',')).toEqual({ ok: true, value: 1.25 });
});

it.each([
  ['1,250', '.'],
  ['1.250', ','],
] as const)('reports "%s" as ambiguous where the decimal separator is "%s"', (text, separator) => {
  expect(parseNumber(text, separator)).toEqual({
    ok: false,
    error: { code: 'ambiguousNumber', groupedValue: 1250, decimalValue: 1.25 },
  });
});
