import { convertFromSi, convertToSi, getUnitSymbol } from '../../src/models/units';

describe.each([
  { quantity: 'length', value: 33, symbol: 'ft', siValue: 10.0584 },
  { quantity: 'area', value: 100, symbol: 'ft²', siValue: 9.290304 },
  { quantity: 'weight', value: 41, symbol: 'lb', siValue: 18.59728717 },
] as const)('$quantity', ({ quantity, value, symbol, siValue }) => {
  it(`has the imperial symbol ${symbol}`, () => {
    expect(getUnitSymbol(quantity, 'imperial')).toBe(symbol);
  });

  it(`converts ${value} ${symbol} to SI`, () => {
    expect(convertToSi(value, quantity, 'imperial')).toBeCloseTo(siValue, 9);
  });

  it(`converts SI to ${value} ${symbol}`, () => {
    expect(convertFromSi(siValue, quantity, 'imperial')).toBeCloseTo(value, 9);
  });

  it('leaves a metric value unchanged', () => {
    expect(convertToSi(value, quantity, 'metric')).toBe(value);
  });
});
