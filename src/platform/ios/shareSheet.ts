import { Share, type ShareContent } from 'react-native';

import type { OutputResult, ShareSheet } from '../output';
import type { ModalTransitions } from './ModalTransitions';

// Saving to Photos needs a permission that the app does not declare. Print stays available, since
// expo-print refuses every request that follows one which never settled.
const EXCLUDED_FILE_ACTIVITY_TYPES = ['com.apple.UIKit.activity.SaveToCameraRoll'];
// `Share.share` never settles after a canceled print.
const EXCLUDED_TEXT_ACTIVITY_TYPES = ['com.apple.UIKit.activity.Print'];

export function createShareSheet(transitions: ModalTransitions): ShareSheet {
  async function shareContent(
    content: ShareContent,
    excludedActivityTypes: string[],
  ): Promise<OutputResult> {
    await transitions.waitUntilIdle();
    const result = await Share.share(content, { excludedActivityTypes });
    return result.action === Share.sharedAction ? 'completed' : 'canceled';
  }

  return {
    shareFile: (uri) => shareContent({ url: uri }, EXCLUDED_FILE_ACTIVITY_TYPES),
    shareText: (text) => shareContent({ message: text }, EXCLUDED_TEXT_ACTIVITY_TYPES),
  };
}
