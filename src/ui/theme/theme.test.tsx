import { palettes, TONES } from '.';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const on = (fills, marks, least) => fills.flatMap((fill) => marks.map((mark) => [mark, fill, least]));
const GROUNDS = ['ground', 'surface', 'wash'];

describe.each(Object.entries(palettes))('the %s theme', (_, colors) => {
  test.each([
    ...on(['ground', 'surface'], ['ink', 'muted'], 7),
    ...on(GROUNDS, ['muted', 'accent', 'good', 'warning', 'danger'], 4.5),
    ...on(GROUNDS, ['outline', 'series'], 3),
    ...on(['sign'], ['onSign', 'onSignMuted', 'mango'], 4.5),
    ...Object.values(TONES).flatMap(({ text, fill }) => on([fill], [text, 'ink'], 4.5)),
    ['onMango', 'mango', 7],
    ['onAccent', 'accent', 4.5],
  ])('%s on %s has a contrast of %d or more', (mark, fill, least) => {
    const [lighter, darker] = [colors[mark], colors[fill]].map(luminance).sort((a, b) => b - a);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(least);
  });
});
