import { type ColorName, darkPalette, lightPalette } from './palettes';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS: ColorName[] = ['label', 'secondaryLabel', 'tertiaryLabel', 'link', 'danger', 'success', 'warning'];
const SURFACE_COLORS: ColorName[] = [
  'background',
  'readerBackground',
  'card',
  'cardMuted',
  'dangerContainer',
  'successContainer',
  'warningContainer',
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  function readChannel(offset: number) {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, palette) => {
  test.each(TEXT_COLORS)('gives %s text enough contrast on every surface', (textColor) => {
    const failingSurfaces = SURFACE_COLORS.filter(
      (surface) => getContrastRatio(palette[textColor], palette[surface]) < MIN_CONTRAST_RATIO,
    );
    expect(failingSurfaces).toEqual([]);
  });
});
