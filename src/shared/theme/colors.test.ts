import { themes } from './colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...pair: [string, string]) {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR = [
  [
    'text',
    ['background', 'surface', 'field', 'selectedSegment', 'chatBackground', 'outgoingBubble'],
  ],
  ['muted', ['background', 'surface', 'field', 'skeleton', 'chatBackground', 'outgoingBubble']],
  ['accent', ['background', 'surface']],
  ['link', ['background', 'surface', 'outgoingBubble']],
  ['onPrimary', ['primary', 'gradientEnd', 'toast']],
] as const;

const PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => ({ text, background })),
);

describe.each(Object.values(themes))('the $name theme', ({ colors, tints }) => {
  it.each(PAIRS)('has a contrast of 4.5 for $text on $background', ({ text, background }) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tints))(
    'has a contrast of 4.5 for %s on its fill',
    (_name, { text, fill }) => {
      expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.entries(tints))('has a contrast of 4.5 for %s on surface', (_name, { text }) => {
    expect(getContrastRatio(text, colors.surface)).toBeGreaterThanOrEqual(4.5);
  });
});
