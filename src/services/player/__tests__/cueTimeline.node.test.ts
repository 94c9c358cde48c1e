import { alignCues, findCueIndex, joinCueTexts } from '../cueTimeline';

const createCue = (startMs: number, endMs: number, text = '') => ({ startMs, endMs, text });

const TARGET_CUES = [createCue(1000, 3000), createCue(3000, 5000), createCue(8000, 9000)];

function alignTexts(...nativeCues: typeof TARGET_CUES) {
  return alignCues(TARGET_CUES, nativeCues).map((cues) => joinCueTexts(cues, 'en'));
}

describe('findCueIndex', () => {
  test.each([
    [999, -1],
    [1000, 0],
    [2999, 0],
    [3000, 1],
    [6000, 1],
    [99_000, 2],
  ])('at %i ms the last started cue is %i', (timeMs, expectedIndex) => {
    expect(findCueIndex(TARGET_CUES, timeMs)).toBe(expectedIndex);
  });
});

describe('alignCues', () => {
  test('a native cue goes to the target cue that it overlaps most', () => {
    expect(alignTexts(createCue(2400, 4500, 'a'))).toEqual([null, 'a', null]);
  });

  test('a native cue that spans several target cues shows under each', () => {
    expect(alignTexts(createCue(1200, 4900, 'a'))).toEqual(['a', 'a', null]);
  });

  test('native cues within one target cue are joined in order', () => {
    const texts = alignTexts(createCue(1000, 2000, 'a'), createCue(2000, 3100, 'b'));
    expect(texts).toEqual(['a b', null, null]);
  });

  test('a native cue without overlap goes to the nearest target cue within 300 ms', () => {
    const texts = alignTexts(createCue(5300, 6000, 'a'), createCue(7000, 7700, 'b'));
    expect(texts).toEqual([null, 'a', 'b']);
  });

  test('a native cue further than 300 ms from every target cue is left out', () => {
    expect(alignTexts(createCue(5301, 7699, 'a'))).toEqual([null, null, null]);
  });
});

describe('joinCueTexts', () => {
  test.each([
    ['明日は', '行きます', '明日は行きます'],
    ['明日はNew', 'Yorkへ', '明日はNew Yorkへ'],
  ])('Japanese %s and %s become %s', (first, second, expectedText) => {
    expect(joinCueTexts([createCue(0, 1, first), createCue(1, 2, second)], 'ja')).toBe(
      expectedText,
    );
  });
});
