import * as Clipboard from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile(uri, { mime, fileName }) {
  return Sharing.shareAsync(uri, { mimeType: mime, dialogTitle: fileName });
}

/** The share sheet of iOS previews a file and lists the apps that open it. Android has an intent for viewing. */
async function openFile(uri, file) {
  if (Platform.OS !== 'android') return shareFile(uri, file);
  const intent = { data: new File(uri).contentUri, type: file.mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  try {
    return await IntentLauncher.startActivityAsync('android.intent.action.VIEW', intent);
  } catch {
    // No installed app views this type.
    return shareFile(uri, file);
  }
}

export const deviceSharing = { shareFile, openFile, copyText: (text) => Clipboard.setStringAsync(text) };
