import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';
import { Linking, View } from 'react-native';

import type { PlayerHostHandle } from '../playerPlatform';
import { WebViewPlayerHost } from '../WebViewPlayerHost';
import { youTubePlatform } from '../youTubePlatform';

const mockInjectJavaScript = jest.fn();

jest.mock('expo-application', () => ({ applicationId: 'app.Couplet.mobile' }));
jest.mock('react-native-webview', () => ({ WebView: MockWebView }));

function MockWebView({ ref, ...props }: { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
  return <View {...props} />;
}

const ORIGIN = 'https://app.couplet.mobile';

function renderHost() {
  const ref = createRef<PlayerHostHandle>();
  const handlers = { onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<WebViewPlayerHost ref={ref} html="<p>" origin={ORIGIN} title="Video" {...handlers} />);
  return { ref, webView: screen.getByLabelText('Video'), ...handlers };
}

beforeEach(() => jest.spyOn(Linking, 'openURL').mockResolvedValue(true));

test('the page has the application id as its origin', async () => {
  expect((await youTubePlatform.resolveSource('test-es-001')).origin).toBe(ORIGIN);
});

test('the page loads at its origin and may play inline without a touch', () => {
  expect(renderHost().webView.props).toMatchObject({
    source: { html: '<p>', baseUrl: ORIGIN },
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
  });
});

test('a command runs in the page', () => {
  renderHost().ref.current?.sendCommand({ type: 'setRate', rate: 0.5 });
  expect(mockInjectJavaScript).toHaveBeenCalledWith(
    'runPlayerCommand({"type":"setRate","rate":0.5}); true;',
  );
});

test('a message from the page reaches the app', () => {
  const { webView, onMessage } = renderHost();
  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });
  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each([
  { url: `${ORIGIN}/`, isTopFrame: true },
  { url: 'about:blank' },
  { url: 'https://www.youtube.com/embed/test-es-001', isTopFrame: false },
])('$url loads inside the WebView', (request) => {
  expect(renderHost().webView.props.onShouldStartLoadWithRequest(request)).toBe(true);
});

test('a link in the player opens outside the WebView', () => {
  const url = 'https://www.youtube.com/watch?v=test-es-001';
  expect(renderHost().webView.props.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('a link with another scheme opens nowhere', () => {
  fireEvent(renderHost().webView, 'openWindow', { nativeEvent: { targetUrl: 'tel:5550100' } });
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('%s is reported', (eventName) => {
  const { webView, onTerminate } = renderHost();
  fireEvent(webView, eventName);
  expect(onTerminate).toHaveBeenCalled();
});
