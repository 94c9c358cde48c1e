import { getStateFromPath } from '@react-navigation/native';

import { mainLinking } from '../linking';

function getRoutes(path: string) {
  return getStateFromPath(path, mainLinking.config)?.routes;
}

test('a video link opens the Player above the tabs', () => {
  expect(getRoutes('video/AbCdEf_hI-1?startMs=90000')).toMatchObject([
    { name: 'Tabs' },
    { name: 'Player', params: { videoId: 'AbCdEf_hI-1', startMs: 90_000 } },
  ]);
});

test('a start time that is not a number starts at the beginning', () => {
  expect(getRoutes('video/AbCdEf_hI-1?startMs=soon')?.[1]?.params).toMatchObject({ startMs: 0 });
});

test('the review link opens the Review tab', () => {
  expect(getRoutes('review')).toMatchObject([
    { name: 'Tabs', state: { routes: [{ name: 'Review' }] } },
  ]);
});

test('a link with an unknown paywall reason opens nothing', () => {
  expect(getRoutes('premium/free')).toBeUndefined();
});
