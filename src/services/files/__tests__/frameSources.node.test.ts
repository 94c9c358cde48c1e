import { getFrameSources } from '../frameSources';

const API_URL = 'https://api.test';

test('the frame comes first, with the token, and the thumbnail follows without it', () => {
  const context = { frameUrl: '/frames/1.jpg', thumbnailUrl: 'https://videos.test/1.jpg' };
  expect(getFrameSources(context, API_URL, 'token')).toEqual([
    { uri: 'https://api.test/frames/1.jpg', headers: { Authorization: 'Bearer token' } },
    { uri: 'https://videos.test/1.jpg' },
  ]);
});

test('another host never receives the token', () => {
  const context = { frameUrl: 'https://other.test/1.jpg', thumbnailUrl: null };
  expect(getFrameSources(context, API_URL, 'token')).toEqual([{ uri: 'https://other.test/1.jpg' }]);
});

test('an empty thumbnail URL is no picture', () => {
  expect(getFrameSources({ frameUrl: null, thumbnailUrl: '' }, API_URL, 'token')).toEqual([]);
});
