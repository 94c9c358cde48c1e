import type { TargetLanguage } from './languages';

export type LevelFramework = 'CEFR' | 'JLPT' | 'HSK' | 'TOPIK';

/** The levels of each framework, easiest first. */
export const FRAMEWORK_LEVELS: Record<LevelFramework, readonly [string, ...string[]]> = {
  CEFR: ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'],
  JLPT: ['N5', 'N4', 'N3', 'N2', 'N1'],
  HSK: ['1', '2', '3', '4', '5', '6', '7-9'],
  TOPIK: ['1', '2', '3', '4', '5', '6'],
};

export const DEFAULT_LEVEL_THRESHOLDS: Record<LevelFramework, string> = {
  CEFR: 'B1',
  JLPT: 'N3',
  HSK: '4',
  TOPIK: '3',
};

const LANGUAGE_FRAMEWORKS: Partial<Record<TargetLanguage, LevelFramework>> = {
  ja: 'JLPT',
  zh: 'HSK',
  ko: 'TOPIK',
};

export function getLevelFramework(lang: TargetLanguage): LevelFramework {
  return LANGUAGE_FRAMEWORKS[lang] ?? 'CEFR';
}

/** Returns the index of `level` in the framework of `lang` (0 is the easiest), or -1. */
export function getLevelIndex(lang: TargetLanguage, level: string): number {
  return FRAMEWORK_LEVELS[getLevelFramework(lang)].indexOf(level);
}

export function isLevelAtOrAbove(lang: TargetLanguage, level: string, threshold: string): boolean {
  return getLevelIndex(lang, level) >= getLevelIndex(lang, threshold);
}

/** Returns the label that learners know: `B1`, `JLPT N5`, `HSK 3`, `TOPIK 2`. */
export function formatLevel(lang: TargetLanguage, level: string): string {
  const framework = getLevelFramework(lang);
  return framework === 'CEFR' ? level : `${framework} ${level}`;
}
