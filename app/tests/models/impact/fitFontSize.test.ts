import { fitFontSize } from '../../../src/models/impact/fitFontSize';

const BOX = { width: 460, lineCount: 1, maxFontSize: 124 };

it('returns maxFontSize for a text that fits', () => {
  expect(fitFontSize('1,284', BOX)).toBe(124);
});

it('reduces the size of a text that is too wide', () => {
  expect(fitFontSize('12,345,678', BOX)).toBe(74);
});

it('wraps a long text onto more and smaller lines', () => {
  expect(fitFontSize('a'.repeat(100), { width: 460, lineCount: 2, maxFontSize: 26 })).toBe(16);
});

it('counts a CJK character as wider than one em', () => {
  expect(fitFontSize('海'.repeat(10), BOX)).toBe(41);
});
