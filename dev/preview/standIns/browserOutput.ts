import type { PlatformServices } from '../../../src/platform';
import type { OutputResult } from '../../../src/platform/output';
import type { FakePlatform } from '../../../test/fakes/createFakePlatform';
import { addPageFooter } from '../../addPageFooter';
import { readResponseBytes, requestServer } from '../serverRequest';

/** Printing and sharing a file both download it. Shared text and links appear in a dialog. */
export function createBrowserOutput({
  files,
  dialogs,
}: FakePlatform): Pick<PlatformServices, 'links' | 'printer' | 'shareSheet'> {
  const downloadFile = async (uri: string): Promise<OutputResult> => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([files.getBytes(uri) as BlobPart]));
    link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
    return 'completed';
  };

  const showLink = async (url: string) => {
    await dialogs.showAlert({
      title: 'An iPhone would open',
      message: url,
      actions: [],
      cancelLabel: 'OK',
    });
  };

  return {
    printer: {
      async renderPdf(html, layout, footer) {
        const body = JSON.stringify({ html: addPageFooter(html, footer), layout });
        const response = await requestServer('/pdf/render', body);
        const uri = files.createTemporaryFile(await readResponseBytes(response), 'pdf');
        return { uri, pageCount: Number(response.headers.get('Page-Count')) };
      },
      printPdf: downloadFile,
    },
    shareSheet: {
      shareFile: downloadFile,
      async shareText(text) {
        const actions = [{ value: 'copy', label: 'Copy' }];
        const choice = await dialogs.showActionSheet({
          title: 'Share',
          message: text,
          actions,
          cancelLabel: 'Cancel',
        });
        if (choice === null) return 'canceled';
        await navigator.clipboard.writeText(text);
        return 'completed';
      },
    },
    links: {
      openUrl: (url) => showLink(url).then(() => true),
      openAppSettings: () => showLink('Settings'),
    },
  };
}
