import { useIsOffline } from '../../context/connection';
import { useIsUploading } from '../../hooks/useImageUpload';
import Button from './Button';
import Notice from './Notice';

/** Submits a form from useRequestForm, and shows its general error or the offline notice. */
export default function SubmitButton({ form, disabled, ...buttonProps }) {
  const isOffline = useIsOffline();
  // A form sent now would omit the picture that is still uploading.
  const isUploading = useIsUploading();
  return (
    <>
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline" message="You need a connection for this." />
      )}
      {form.errorMessage && <Notice tone="danger" message={form.errorMessage} />}
      <Button
        {...buttonProps}
        disabled={disabled || isOffline || isUploading}
        isBusy={form.isPending}
        onPress={form.submit}
      />
    </>
  );
}
