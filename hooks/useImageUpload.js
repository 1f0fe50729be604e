import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/services';
import { saveImage } from '../firebase/actions';
import { choosePhotos, requestPhotoAccess, shrinkPhoto } from '../utils/photos';
import { useRequest } from './useRequest';

const UPLOAD_KEY = ['imageUpload'];

export const useIsUploading = () => useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;

/**
 * `run(maxCount)` asks for photo access, opens the picker and uploads the selection.
 * `onUploaded` receives the `{ imageId, uri }` of each success, even if another upload failed.
 */
export function useImageUpload(onUploaded) {
  const { client } = useServices();
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  async function uploadSelection(maxCount) {
    const isGranted = await requestPhotoAccess();
    setIsAccessDenied(!isGranted);
    if (!isGranted) return;
    const uploads = (await choosePhotos(maxCount)).map(async (photo) => {
      const { base64, uri } = await shrinkPhoto(photo);
      return { ...(await saveImage(client, base64)), uri };
    });
    const results = await Promise.allSettled(uploads);
    const images = results.flatMap((result) => result.value ?? []);
    if (images.length > 0) await onUploaded(images);
    await Promise.all(uploads);
  }

  return {
    ...useRequest(uploadSelection, { mutationKey: UPLOAD_KEY, onError: null }),
    isAccessDenied,
  };
}
