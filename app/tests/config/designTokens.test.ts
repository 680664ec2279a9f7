import designTokens from '../../src/config/designTokens.json';

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACE_PAIRS = ['foreground', 'muted', 'primary', 'danger'].flatMap((text) =>
  ['background', 'card', 'field', 'tint'].map((fill) => [text, fill]),
);
const TONE_PAIRS = ['neutral', 'warning', 'info', 'success', 'danger', 'accent'].map((tone) => [
  tone,
  `${tone}Fill`,
]);
const BUTTON_PAIRS = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
];

describe.each(Object.entries(designTokens.colors))('the %s colours', (_, colors) => {
  it.each([...SURFACE_PAIRS, ...TONE_PAIRS, ...BUTTON_PAIRS])(
    'give %s text on %s a contrast of at least 4.5',
    (text, fill) => {
      expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('give a field border on a card a contrast of at least 3', () => {
    expect(calculateContrast(colors.fieldBorder, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

it.each(Object.values(designTokens.gradients.hero))(
  'gives white text on the hero gradient stop %s a contrast of at least 4.5',
  (stopColor) => {
    expect(calculateContrast(designTokens.brandColors.white, stopColor)).toBeGreaterThanOrEqual(
      4.5,
    );
  },
);
