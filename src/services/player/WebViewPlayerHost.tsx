import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { openWebLink } from '@/src/services/webLinks';

import type { PlayerHostProps } from './playerPlatform';

export function WebViewPlayerHost({
  ref,
  html,
  origin,
  title,
  onMessage,
  onTerminate,
}: PlayerHostProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) =>
      webViewRef.current?.injectJavaScript(`runPlayerCommand(${JSON.stringify(command)}); true;`),
  }));

  function handleLoadRequest({ url, isTopFrame }: ShouldStartLoadRequest): boolean {
    // Android asks only about the top frame and omits `isTopFrame`.
    if (isTopFrame === false || ['about:blank', origin, `${origin}/`].includes(url)) return true;
    openWebLink(url);
    return false;
  }

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={title}
      source={{ html, baseUrl: origin }}
      // With a narrower list, the WebView itself would open any other URL scheme.
      originWhitelist={['*']}
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback={false}
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      bounces={false}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onOpenWindow={(event) => openWebLink(event.nativeEvent.targetUrl)}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
