import type { PlayerSource } from './playerPlatform';

const POLL_INTERVAL_MS = 15;
const REPORT_INTERVAL_MS = 250;
const SEEK_TIMEOUT_MS = 2000;
const SEEK_TOLERANCE_MS = 250;

/**
 * The IFrame API has no time event, so the page polls the position. It posts a message only when
 * the state changes, a report time is passed, or the position has moved by `REPORT_INTERVAL_MS`.
 * The script is a string because Hermes keeps no source text of functions.
 */
const PAGE_SCRIPT = `
let player;
let reportTimesMs = [];
let lastSeek = { id: 0, positionMs: 0, pendingUntil: 0 };
let lastReport = null;

function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function getPositionMs() {
  const positionMs = Math.round((player.getCurrentTime() || 0) * 1000);
  const isNearTarget = Math.abs(positionMs - lastSeek.positionMs) <= ${SEEK_TOLERANCE_MS};
  if (isNearTarget) {
    lastSeek.pendingUntil = 0;
    // A seek can land on a frame just before its target, which belongs to the previous cue.
    return Math.max(positionMs, lastSeek.positionMs);
  }
  // The API returns the previous position until a seek completes.
  if (Date.now() < lastSeek.pendingUntil) return lastSeek.positionMs;
  lastSeek.positionMs = -Infinity;
  return positionMs;
}

function isReportDue(report) {
  if (lastReport === null) return true;
  const fields = ['seekId', 'state', 'durationMs', 'rate'];
  return (
    fields.some((field) => report[field] !== lastReport[field]) ||
    Math.abs(report.positionMs - lastReport.positionMs) >= ${REPORT_INTERVAL_MS} ||
    reportTimesMs.some((timeMs) => lastReport.positionMs < timeMs && timeMs <= report.positionMs)
  );
}

function reportProgress() {
  const report = {
    type: 'progress',
    seekId: lastSeek.id,
    state: player.getPlayerState(),
    positionMs: getPositionMs(),
    durationMs: Math.round((player.getDuration() || 0) * 1000),
    rate: player.getPlaybackRate(),
  };
  if (!isReportDue(report)) return;
  lastReport = report;
  postToApp(report);
}

const commandHandlers = {
  play: () => player.playVideo(),
  pause: () => player.pauseVideo(),
  seek: ({ seekId, positionMs }) => {
    lastSeek = { id: seekId, positionMs, pendingUntil: Date.now() + ${SEEK_TIMEOUT_MS} };
    player.seekTo(positionMs / 1000, true);
  },
  setRate: ({ rate }) => player.setPlaybackRate(rate),
  setReportTimes: ({ timesMs }) => {
    reportTimesMs = timesMs;
  },
};

window.runPlayerCommand = (command) => commandHandlers[command.type](command);

window.onYouTubeIframeAPIReady = () => {
  player = new YT.Player('player', {
    width: '100%',
    height: '100%',
    videoId: config.videoId,
    playerVars: { origin: config.origin, playsinline: 1, controls: 0, fs: 0, rel: 0 },
    events: {
      onReady: () => {
        postToApp({ type: 'ready' });
        setInterval(reportProgress, ${POLL_INTERVAL_MS});
      },
      onAutoplayBlocked: () => postToApp({ type: 'autoplayBlocked' }),
      onError: (event) => postToApp({ type: 'error', code: event.data }),
    },
  });
};

const apiScript = document.createElement('script');
apiScript.src = config.apiUrl;
apiScript.onerror = () => postToApp({ type: 'error', code: null });
document.head.append(apiScript);
`;

export function createPlayerPage(videoId: string, { apiUrl, origin }: PlayerSource): string {
  // An escaped "<" cannot close the script element.
  const config = JSON.stringify({ videoId, apiUrl, origin }).replaceAll('<', '\\u003c');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body { height: 100%; margin: 0; overflow: hidden; background: black; }</style>
</head>
<body>
<div id="player"></div>
<script>const config = ${config};${PAGE_SCRIPT}</script>
</body>
</html>`;
}
