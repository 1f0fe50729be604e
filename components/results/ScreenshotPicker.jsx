import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useIsOffline } from '../../context/connection';
import { useImageUpload } from '../../hooks/useImageUpload';
import { LIMITS } from '../../league/limits';
import { Button, IconButton, UploadStatus } from '../ui';

/** `value` is the list of uploaded image ids. */
export default function ScreenshotPicker({ value: imageIds, onChange }) {
  const isOffline = useIsOffline();
  const [uploadedImages, setUploadedImages] = useState([]);
  const upload = useImageUpload((images) => {
    setUploadedImages([...uploadedImages, ...images]);
    onChange([...imageIds, ...images.map((image) => image.imageId)]);
  });
  const attachedImages = uploadedImages.filter((image) => imageIds.includes(image.imageId));
  const remainingCount = LIMITS.screenshotsPerReport - imageIds.length;
  return (
    <>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {attachedImages.map(({ imageId, uri }, index) => (
          <View key={imageId} style={tw`h-25 w-25 overflow-hidden rounded-xl bg-gray-200`}>
            <Image source={uri} accessibilityLabel={`Screenshot ${index + 1}`} style={tw`flex-1`} />
            <IconButton
              icon="close"
              label={`Remove screenshot ${index + 1}`}
              disabled={upload.isPending}
              onPress={() => onChange(imageIds.filter((id) => id !== imageId))}
              style={tw`absolute right-0.5 top-0.5`}
            />
          </View>
        ))}
      </View>
      {remainingCount > 0 && (
        <Button
          label="Add screenshot"
          icon="image-outline"
          variant="secondary"
          disabled={isOffline}
          isBusy={upload.isPending}
          onPress={() => upload.run(remainingCount)}
        />
      )}
      <UploadStatus upload={upload} />
    </>
  );
}
