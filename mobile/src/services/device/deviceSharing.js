import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';

export const deviceSharing = {
  shareFile: (uri, { mime, fileName }) => Sharing.shareAsync(uri, { mimeType: mime, dialogTitle: fileName }),
  copyText: (text) => Clipboard.setStringAsync(text),
};
