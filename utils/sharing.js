import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const shareText = (message) => Share.share({ message });

export async function shareFile({ fileName, mimeType, content }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export async function shareViewAsPicture(view) {
  await shareAsync(await captureRef(view, { format: 'png' }), { mimeType: 'image/png' });
}
