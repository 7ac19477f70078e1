import { Linking } from 'react-native';

import type { Links } from '../output';

export const links: Links = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // `openURL` also rejects when the user cancels the confirmation for a `tel:` URL.
      return Linking.canOpenURL(url).catch(() => false);
    }
  },
  openAppSettings: () => Linking.openSettings(),
};
