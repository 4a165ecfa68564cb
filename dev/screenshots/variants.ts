import type { Size } from '@galpi/mobile/src/domain/geometry';
import { type Language, LANGUAGES } from '@galpi/mobile/src/domain/settings';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../../e2e/support/environment';

const COLOR_SCHEMES = ['light', 'dark'] as const;

export interface Display {
  name: string;
  viewport: Size;
  textScale: number;
}

const DISPLAYS: Display[] = [
  { name: 'landscape', viewport: TABLET_VIEWPORT, textScale: 1 },
  { name: 'landscape130', viewport: TABLET_VIEWPORT, textScale: 1.3 },
  { name: 'portrait', viewport: { width: TABLET_VIEWPORT.height, height: TABLET_VIEWPORT.width }, textScale: 1 },
  { name: 'phone', viewport: PHONE_VIEWPORT, textScale: 1 },
  { name: 'narrow130', viewport: { width: 320, height: 640 }, textScale: 1.3 },
];

export interface Variant {
  /** Such as "phone-dark-ko". */
  name: string;
  display: Display;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  language: Language;
}

export const VARIANTS: Variant[] = DISPLAYS.flatMap((display) =>
  COLOR_SCHEMES.flatMap((colorScheme) =>
    LANGUAGES.map((language) => ({
      name: `${display.name}-${colorScheme}-${language}`,
      display,
      colorScheme,
      language,
    })),
  ),
);
