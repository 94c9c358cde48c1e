import { Linking } from 'react-native';

/** Opens an HTTP or HTTPS `url` outside the app, and ignores any other scheme. */
export function openWebLink(url: string): void {
  // A rejection means that the phone has no browser, which the app cannot remedy.
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(() => {});
}
