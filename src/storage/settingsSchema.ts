import { z } from 'zod';

import { NATIVE_LANGUAGES, TARGET_LANGUAGES, type TargetLanguage } from '@/src/utils/languages';
import { DEFAULT_LEVEL_THRESHOLDS, getLevelFramework, getLevelIndex } from '@/src/utils/levels';

export const SUBTITLE_FONT_SIZE_RANGE = { min: 17, max: 31 };
export const DESIRED_RETENTION_RANGE = { min: 0.7, max: 0.97 };
const NEW_CARDS_PER_DAY_RANGE = { min: 0, max: 200 };
const REVIEWS_PER_DAY_RANGE = { min: 1, max: 2000 };

export const HIGHLIGHT_CATEGORIES = ['saved', 'translated', 'level'] as const;
export const HIGHLIGHT_STYLES = ['background', 'underline', 'bold'] as const;
export const LISTENING_MODES = ['showBoth', 'hideNative', 'hideBoth'] as const;
export const READING_AID_MODES = ['off', 'unknown', 'all'] as const;

const limitNumber = (schema: z.ZodNumber, { min, max }: { min: number; max: number }) =>
  schema.min(min).max(max);

/** Each field falls back to its default alone, so one invalid value loses no other preference. */
export const settingsSchema = z.object({
  interfaceLang: z.enum(NATIVE_LANGUAGES).catch('en'),
  targetLang: z.enum(TARGET_LANGUAGES).catch('es'),
  nativeLang: z.enum(NATIVE_LANGUAGES).catch('en'),

  isLevelFrameworkEnabled: z.boolean().catch(true),
  levelThresholds: z.partialRecord(z.enum(TARGET_LANGUAGES), z.string()).catch({}),

  subtitleFontSize: limitNumber(z.number(), SUBTITLE_FONT_SIZE_RANGE).catch(23),
  lineOrder: z.enum(['targetFirst', 'nativeFirst']).catch('targetFirst'),
  highlightEnabled: z
    .record(z.enum(HIGHLIGHT_CATEGORIES), z.boolean())
    .catch({ saved: true, translated: true, level: true }),
  highlightColors: z
    .record(z.enum(HIGHLIGHT_CATEGORIES), z.string().regex(/^#[0-9A-F]{6}$/i))
    .catch({ saved: '#FFC94D', translated: '#7CC4FF', level: '#C9B0FF' }),
  highlightStyle: z.enum(HIGHLIGHT_STYLES).catch('background'),

  newCardsPerDay: limitNumber(z.number().int(), NEW_CARDS_PER_DAY_RANGE).catch(20),
  reviewsPerDay: limitNumber(z.number().int(), REVIEWS_PER_DAY_RANGE).catch(200),
  desiredRetention: limitNumber(z.number(), DESIRED_RETENTION_RANGE).catch(0.9),

  isReminderEnabled: z.boolean().catch(false),
  reminderTime: z
    .object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) })
    .catch({ hour: 19, minute: 0 }),

  playbackRate: z.number().min(0.25).max(2).catch(1),
  isAutoPauseEnabled: z.boolean().catch(false),
  listeningMode: z.enum(LISTENING_MODES).catch('showBoth'),
  readingAids: z.enum(READING_AID_MODES).catch('unknown'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type HighlightCategory = (typeof HIGHLIGHT_CATEGORIES)[number];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/**
 * Returns the easiest level of `lang` that the learner does not know yet, or null when levels are
 * off. Words at or above it are highlighted; words below it count as known.
 */
export function getLevelThreshold(
  settings: Pick<Settings, 'isLevelFrameworkEnabled' | 'levelThresholds'>,
  lang: TargetLanguage,
): string | null {
  if (!settings.isLevelFrameworkEnabled) return null;
  const threshold = settings.levelThresholds[lang];
  return threshold !== undefined && getLevelIndex(lang, threshold) >= 0
    ? threshold
    : DEFAULT_LEVEL_THRESHOLDS[getLevelFramework(lang)];
}
