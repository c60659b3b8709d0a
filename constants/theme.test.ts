import { themes } from '@/constants/theme';

const WCAG_AA_RATIO = 4.5;
const NEUTRAL_BACKGROUNDS = ['background', 'cardBackground', 'surface', 'tint'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...NEUTRAL_BACKGROUNDS, 'headerInput', 'chatBackground', 'outgoingMessageBackground'],
  textSecondary: [...NEUTRAL_BACKGROUNDS, 'chatBackground', 'outgoingMessageBackground'],
  textMuted: [...NEUTRAL_BACKGROUNDS, 'headerInput', 'chatBackground', 'outgoingMessageBackground'],
  primary: ['background', 'cardBackground'],
  danger: [...NEUTRAL_BACKGROUNDS, 'dangerTint', 'outgoingMessageBackground'],
  onPrimary: ['primary'],
  onTint: ['tint', 'surface'],
  onHeader: ['headerBackground', 'avatar'],
  onHeaderSecondary: ['headerBackground'],
  onWarning: ['warning'],
  onDanger: ['danger'],
  onAccent: ['accent'],
  onBrand: ['brand'],
  onNotification: ['notification'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});
