import { useEffect, useImperativeHandle, useRef } from 'react';

import type { PlayerCommand } from '@/src/services/player/messages';
import type { PlayerHostProps } from '@/src/services/player/playerPlatform';

type PageWindow = Window & { runPlayerCommand?: (command: PlayerCommand) => void };

/** Provides the object that react-native-webview injects into a page. */
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, parent.origin) };
</script>`;

/** Displays the player page in the browser preview, which has no WebView. */
export function IframePlayerHost({ ref, html, title, onMessage }: PlayerHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    sendCommand: (command) => {
      const pageWindow: PageWindow | null | undefined = iframeRef.current?.contentWindow;
      pageWindow?.runPlayerCommand?.(command);
    },
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={title}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      allow="autoplay; encrypted-media"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
