import { openSettings } from 'expo-linking';
import Button from './Button';
import Notice from './Notice';

/** The failure, if any, of an upload from useImageUpload. */
export default function UploadStatus({ upload }) {
  if (upload.isAccessDenied) {
    return (
      <Notice
        tone="warning"
        title="Photo access is off"
        message="Open your phone’s settings, choose Photos and allow Matchnight. Then try again."
      >
        <Button label="Open settings" variant="secondary" isCompact onPress={openSettings} />
      </Notice>
    );
  }
  return upload.errorMessage && <Notice tone="danger" message={upload.errorMessage} />;
}
