import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useImageUpload } from '../../hooks/useImageUpload';
import { Button, IconButton, UploadStatus } from '../ui';

export default function IconPicker({ value: imageId, savedUrl, onChange }) {
  const [previewUri, setPreviewUri] = useState(savedUrl);
  const upload = useImageUpload(([image]) => {
    setPreviewUri(image.uri);
    onChange(image.imageId);
  });
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        {imageId && (
          <Image
            source={previewUri}
            accessibilityLabel="Tournament icon"
            style={tw`h-12 w-12 rounded-xl`}
          />
        )}
        <Button
          label={imageId ? 'Change icon' : 'Choose an icon'}
          icon="image-outline"
          variant="secondary"
          isCompact
          isBusy={upload.isPending}
          onPress={() => upload.run(1)}
          style={tw`flex-1`}
        />
        {imageId && (
          <IconButton icon="trash-outline" label="Remove icon" onPress={() => onChange(null)} />
        )}
      </View>
      <UploadStatus upload={upload} />
    </>
  );
}
