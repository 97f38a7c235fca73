import { THEME_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const PAGE_TEXT_COLORS = [
  'foreground',
  'muted-foreground',
  'link',
  'success',
  'warning',
  'danger',
  'ai-accent',
];

/** Each text colour with the layers behind it, from the bottom up. */
const COMBINATIONS = [
  ...PAGE_TEXT_COLORS.flatMap(text => [
    [text, ['background']],
    [text, ['card']],
  ]),
  ['muted-foreground', ['input-background']],
  ['link', ['background', 'selection']],
  ['link', ['card', 'selection']],
  ['foreground', ['raised']],
  ['foreground', ['highlight']],
  ['foreground', ['highlight-active']],
  ['on-primary', ['primary']],
  ['on-primary', ['recording']],
  ['warning', ['warning-surface']],
  ['danger', ['danger-surface']],
];

function parseColor(color) {
  return color.startsWith('#')
    ? color.match(/\w\w/g).map(hex => parseInt(hex, 16))
    : color.match(/[\d.]+/g).map(Number);
}

function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((bottom, top) => bottom.map((value, index) => value + (top[index] - value) * top[3]))
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  test.each(COMBINATIONS)('%s text on %j meets WCAG AA contrast', (text, layers) => {
    const luminances = [[text], layers].map(names => getLuminance(names.map(name => colors[name])));

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
