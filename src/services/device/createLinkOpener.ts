import type { Linking } from 'react-native';
import type { LinkOpener } from '../LinkOpener';

type LinkingLibrary = Pick<
  typeof Linking,
  'canOpenURL' | 'openURL' | 'openSettings'
>;

export function createLinkOpener(linking: LinkingLibrary): LinkOpener {
  // Linking throws synchronously on an empty URL; `async` turns that into a rejection.
  return {
    canOpenUrl: async url => linking.canOpenURL(url),
    async openUrl(url) {
      await linking.openURL(url);
    },
    openSystemSettings: () => linking.openSettings(),
  };
}
