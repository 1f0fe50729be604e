import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** On iOS, expo-sharing never settles when an activity is cancelled. Android's Share takes no files. */
function openShareSheet(url, mimeType) {
  return Platform.OS === 'ios' ? Share.share({ url }) : shareAsync(url, { mimeType });
}

export const shareText = (message) => Share.share({ message });

export async function shareFile({ fileName, mimeType, content }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await openShareSheet(file.uri, mimeType);
}

export async function shareViewAsPicture(view) {
  // iOS returns a bare path and Android a file URI.
  const path = await captureRef(view, { format: 'png' });
  await openShareSheet(path.replace(/^\//, 'file:///'), 'image/png');
}
