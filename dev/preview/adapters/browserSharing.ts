import type { Sharing } from '../../../app/src/types/adapters/media';
import { showShareSheet } from '../shell/shareSheet';
import { readObjectUrl } from './objectUrls';

export const browserSharing: Sharing = {
  async sharePng(uri) {
    const blob = await readObjectUrl(uri);
    await showShareSheet(new File([blob], 'clearfathom.png', { type: 'image/png' }));
  },
  shareZip: (content, fileName) =>
    showShareSheet(new File([new Uint8Array(content)], fileName, { type: 'application/zip' })),
};
