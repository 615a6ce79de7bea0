import { ACCENTS, buildTheme, channelsOf } from './palette';

// WCAG 2.1's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = channelsOf(hex).map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsUnder = (least, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < least).map((ground) => `${ink} on ${ground}`),
  );

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each(['light', 'dark'].flatMap((scheme) => ACCENTS.map((accent) => [scheme, accent])))(
  '%s %s',
  (scheme, accent) => {
    const { colors, tones, gradients, classColours } = buildTheme(scheme, accent);

    test('text has a contrast of 4.5 on every ground that it can meet', () => {
      const inks = [colors.text, colors.muted, colors.accent, colors.success, colors.warning, colors.danger];
      const grounds = [colors.page, colors.card, ...Object.values(tones).map(({ ground }) => ground)];
      expect(pairsUnder(4.5, inks, grounds)).toEqual([]);
      expect(
        pairsUnder(4.5, [colors.onFill], [colors.fill, ...gradients.action, ...gradients.summary]),
      ).toEqual([]);
    });

    test('field edges, stars and class colours have a contrast of 3', () => {
      const marks = [colors.outline, colors.star, colors.attention, ...Object.values(classColours)];
      expect(pairsUnder(3, marks, [colors.page, colors.card])).toEqual([]);
    });
  },
);
