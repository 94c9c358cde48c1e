import { isUnspacedLanguage } from '@/src/utils/languages';

/** Cues are sorted by `startMs`, and each interval is half-open. */
export type TimedCue = { startMs: number; endMs: number };

type TextCue = TimedCue & { text: string };

const ALIGNMENT_TOLERANCE_MS = 300;

/** A native cue spans a target cue if it covers more than this share of it. */
const SPAN_RATIO = 0.5;

/** Returns the index of the last cue that starts at or before `timeMs`, or -1. */
export function findCueIndex(cues: readonly TimedCue[], timeMs: number): number {
  let low = 0;
  let high = cues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((cues[middle]?.startMs ?? Infinity) <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** A negative result is the length of the gap between the cues. */
function getOverlapMs(first: TimedCue, second: TimedCue): number {
  return Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
}

function findTargetIndexes(targetCues: readonly TimedCue[], nativeCue: TimedCue): number[] {
  const firstIndex = Math.max(0, findCueIndex(targetCues, nativeCue.startMs));
  const lastIndex = findCueIndex(targetCues, nativeCue.endMs + ALIGNMENT_TOLERANCE_MS);
  const candidates = targetCues.slice(firstIndex, lastIndex + 1).map((cue, offset) => ({
    index: firstIndex + offset,
    overlapMs: getOverlapMs(cue, nativeCue),
    durationMs: cue.endMs - cue.startMs,
  }));
  const maxOverlapMs = Math.max(-ALIGNMENT_TOLERANCE_MS, ...candidates.map((c) => c.overlapMs));
  const best = candidates.find(({ overlapMs }) => overlapMs === maxOverlapMs);
  return candidates
    .filter(
      (candidate) => candidate === best || candidate.overlapMs > candidate.durationMs * SPAN_RATIO,
    )
    .map(({ index }) => index);
}

/**
 * Returns the native cues of each target cue. A native cue belongs to the target cue that it
 * overlaps most, else to the nearest within the tolerance, and to every other one that it spans.
 */
export function alignCues<NativeCue extends TimedCue>(
  targetCues: readonly TimedCue[],
  nativeCues: readonly NativeCue[],
): NativeCue[][] {
  const groups = targetCues.map((): NativeCue[] => []);
  for (const nativeCue of nativeCues) {
    for (const index of findTargetIndexes(targetCues, nativeCue)) groups[index]?.push(nativeCue);
  }
  return groups;
}

/** Returns the texts of `cues` on one line, or null without cues. */
export function joinCueTexts(cues: readonly TextCue[], lang: string): string | null {
  if (cues.length === 0) return null;
  return cues
    .map(({ text }) => text)
    .reduce((joinedText, text) => {
      const isBetweenLatinWords = /\w$/.test(joinedText) && /^\w/.test(text);
      return joinedText + (isUnspacedLanguage(lang) && !isBetweenLatinWords ? '' : ' ') + text;
    });
}
