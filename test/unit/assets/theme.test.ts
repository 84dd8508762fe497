import { type Palette, THEMES } from '../../../src/assets/theme';

function getChannels(color: string) {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = getChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const [darker, lighter] = [first, second].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_TOKENS = ['text', 'secondaryText', 'accent', 'warning', 'danger'] as const;
const GROUND_TOKENS = ['background', 'barBackground', 'surface', 'mapBackground'] as const;

const TEXT_PAIRS: [keyof Palette, keyof Palette][] = [
  ...TEXT_TOKENS.flatMap((text) => GROUND_TOKENS.map((ground) => [text, ground])),
  ['text', 'raisedSurface'],
  ['secondaryText', 'raisedSurface'],
  ['textOnAccent', 'accentFill'],
];

describe.each(Object.entries(THEMES))('the %s theme', (_name, { colors }) => {
  test.each(TEXT_PAIRS)('has 4.5:1 contrast for %s on %s', (text, ground) => {
    expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
