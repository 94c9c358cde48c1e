import { TARGET_LANGUAGES } from '@/src/utils/languages';

import { getContrastRatio, getReadableTextColor } from '../colorMath';
import { createColors, HIGHLIGHT_COLORS, type ColorName } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', ['background', 'card', 'fill', 'track', 'accentSurface']],
  ['textSecondary', ['background', 'card', 'fill', 'divider', 'accentSurface']],
  ['accentText', ['background', 'card', 'accentSurface']],
  ['onAccent', ['accent']],
  ['danger', ['background', 'card', 'dangerSurface']],
  ['warning', ['warningSurface']],
  ['success', ['successSurface']],
  ['info', ['infoSurface']],
];

test.each(['light', 'dark', 'player'] as const)(
  'text reaches 4.5:1 in the %s scheme of every language',
  (scheme) => {
    const failures = TARGET_LANGUAGES.flatMap((lang) => {
      const colors = createColors(scheme, lang);
      return BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
        backgrounds
          .filter(
            (background) => getContrastRatio(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
          )
          .map((background) => `${lang}: ${text} on ${background}`),
      );
    });
    expect(failures).toEqual([]);
  },
);

test('every highlight colour is readable as text in the Player', () => {
  const ratios = TARGET_LANGUAGES.flatMap((lang) =>
    Object.values(HIGHLIGHT_COLORS).map((color) =>
      getContrastRatio(color, createColors('player', lang).card),
    ),
  );
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(['#FFC94D', '#777777', '#1F2A80'])(
  'the text colour chosen for %s is readable',
  (color) => {
    expect(getContrastRatio(getReadableTextColor(color), color)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
