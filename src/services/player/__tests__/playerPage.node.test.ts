import { runInNewContext } from 'node:vm';

import { parsePageMessage, type PageMessage } from '../messages';
import { createPlayerPage } from '../playerPage';

jest.useFakeTimers();

const SOURCE = { apiUrl: 'https://player.test/api', origin: 'https://app.test' };

/** Runs the page's script against an IFrame API whose position the test sets. */
function loadPage() {
  const messages: (PageMessage | null)[] = [];
  const media = { seconds: 0 };
  const window = {
    ReactNativeWebView: { postMessage: (json: string) => messages.push(parsePageMessage(json)) },
    onYouTubeIframeAPIReady: jest.fn(),
    runPlayerCommand: jest.fn(),
  };
  class Player {
    constructor(_elementId: string, { events }: { events: { onReady: () => void } }) {
      events.onReady();
    }
    getCurrentTime = () => media.seconds;
    getDuration = () => 60;
    getPlayerState = () => 1;
    getPlaybackRate = () => 1;
    seekTo = () => {};
  }
  const document = { createElement: () => ({}), head: { append() {} } };
  const script = /<script>(.*)<\/script>/s.exec(createPlayerPage('test-es-001', SOURCE))?.[1] ?? '';
  runInNewContext(script, { window, document, YT: { Player }, setInterval, Date });
  window.onYouTubeIframeAPIReady();

  /** Returns the positions that the page reports while the API returns each of `timesMs`. */
  function pollPositions(...timesMs: number[]) {
    messages.length = 0;
    for (const timeMs of timesMs) {
      media.seconds = timeMs / 1000;
      jest.advanceTimersToNextTimer();
    }
    return messages.map((message) => message?.type === 'progress' && message.positionMs);
  }
  return { runCommand: window.runPlayerCommand, pollPositions };
}

afterEach(() => jest.clearAllTimers());

test('the page reports every 250 ms of playback and at each report time', () => {
  const { runCommand, pollPositions } = loadPage();
  runCommand({ type: 'setReportTimes', timesMs: [300] });
  expect(pollPositions(0, 100, 250, 290, 305, 320)).toEqual([0, 250, 305]);
});

test('the page reports the target of a seek while the API still returns the old position', () => {
  const { runCommand, pollPositions } = loadPage();
  runCommand({ type: 'seek', seekId: 1, positionMs: 30_000 });
  expect(pollPositions(5000, 5015, 30_100, 30_300)).toEqual([30_000, 30_300]);
});

test('a seek that lands just before its target is reported at the target', () => {
  const { runCommand, pollPositions } = loadPage();
  runCommand({ type: 'seek', seekId: 1, positionMs: 3000 });
  expect(pollPositions(2967)).toEqual([3000]);
});

test('a video id from a link cannot close the script element', () => {
  const html = createPlayerPage('</script><script>alert(1)', SOURCE);
  expect(html.match(/<\/script>/g)).toHaveLength(1);
});
