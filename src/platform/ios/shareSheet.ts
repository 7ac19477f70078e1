import { Share, type ShareContent } from 'react-native';

import type { OutputResult, ShareSheet } from '../output';
import type { ModalTransitions } from './ModalTransitions';

const EXCLUDED_ACTIVITY_TYPES = [
  // Saving to Photos needs a permission that the app does not declare.
  'com.apple.UIKit.activity.SaveToCameraRoll',
  // `Share.share` never settles after a canceled print. Each printout has its own Print button.
  'com.apple.UIKit.activity.Print',
];

export function createShareSheet(transitions: ModalTransitions): ShareSheet {
  async function shareContent(content: ShareContent): Promise<OutputResult> {
    await transitions.waitUntilIdle();
    const result = await Share.share(content, { excludedActivityTypes: EXCLUDED_ACTIVITY_TYPES });
    return result.action === Share.sharedAction ? 'completed' : 'canceled';
  }

  return {
    shareFile: (uri) => shareContent({ url: uri }),
    shareText: (text) => shareContent({ message: text }),
  };
}
