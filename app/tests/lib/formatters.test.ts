import { createFormatters } from '../../src/lib/formatters';

describe('formatQuantity', () => {
  it.each([
    ['metric', 6.4, 'weight', '6.4\u00a0kg'],
    ['metric', 1.25, 'weight', '1.25\u00a0kg'],
    ['metric', 31480.4, 'weight', '31,480\u00a0kg'],
    ['metric', 1308, 'area', '1,308\u00a0m²'],
    ['imperial', 18.59728717, 'weight', '41\u00a0lb'],
    ['imperial', 10.0584, 'length', '33\u00a0ft'],
    ['imperial', 200, 'area', '2,153\u00a0ft²'],
  ])('in %s units formats an SI value of %d for %s as %s', (units, siValue, quantity, expected) => {
    expect(createFormatters('en-GB', units).formatQuantity(siValue, quantity)).toBe(expected);
  });

  it('uses the decimal separator of the locale', () => {
    expect(createFormatters('id-ID', 'metric').formatQuantity(6.4, 'weight')).toBe('6,4\u00a0kg');
  });
});

describe('formatDate', () => {
  it.each([
    ['en-GB', '9 Jan 2027'],
    ['en-US', 'Jan 9, 2027'],
    ['fr-FR', '9 janv. 2027'],
  ])('in %s formats 2027-01-09 as %s', (languageTag, expected) => {
    expect(createFormatters(languageTag, 'metric').formatDate('2027-01-09')).toBe(expected);
  });
});

describe('formatTime', () => {
  it('keeps the wall-clock time', () => {
    expect(createFormatters('en-GB', 'metric').formatTime('23:30')).toBe('23:30');
  });
});
