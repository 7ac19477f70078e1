import { Share } from 'react-native';

import { ModalTransitions } from './ModalTransitions';
import { createShareSheet } from './shareSheet';

const shareSheet = createShareSheet(new ModalTransitions());

test('shares a file as a URL item', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  expect(await shareSheet.shareFile('file:///a.pdf')).toBe('completed');
  expect(share.mock.lastCall[0]).toEqual({ url: 'file:///a.pdf' });
});

test('reports a dismissed sheet as canceled', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  expect(await shareSheet.shareText('Join the binder')).toBe('canceled');
});

test('offers the print activity for a file', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareSheet.shareFile('file:///a.pdf');

  expect(share.mock.lastCall[1].excludedActivityTypes).not.toContain(
    'com.apple.UIKit.activity.Print',
  );
});

test('excludes the print activity for text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareSheet.shareText('Join the binder');

  expect(share.mock.lastCall[1].excludedActivityTypes).toContain('com.apple.UIKit.activity.Print');
});
