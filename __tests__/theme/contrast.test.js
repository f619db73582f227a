import { colors, statusColors } from '../../theme';

const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colorPair) => {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each(
  Object.entries(statusColors).flatMap(([status, { onDark, onLight }]) => [
    [status, onDark, colors.raised],
    [status, onLight, colors.lightCard],
  ]),
)('%s (%s) is legible on %s', (_status, foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
