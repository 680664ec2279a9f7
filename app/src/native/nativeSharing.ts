import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../types/adapters/media';

export const nativeSharing: Sharing = {
  sharePng: (uri, dialogTitle) => shareAsync(uri, { mimeType: 'image/png', dialogTitle }),
  async shareZip(content, fileName, dialogTitle) {
    // The file stays in the cache, because on Android the receiver reads it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/zip', dialogTitle });
  },
};
