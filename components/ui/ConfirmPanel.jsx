import { useActionCaller, useRequest } from '../../hooks/useRequest';
import { useRequestId } from '../../hooks/useRequestForm';
import AppText from './AppText';
import Button from './Button';
import SubmitButton from './SubmitButton';

/** Says what a server action will do and calls it once confirmed. A refusal is shown in place. */
export default function ConfirmPanel({
  message,
  confirmLabel,
  variant = 'danger',
  action,
  input,
  onSuccess,
  onClose,
}) {
  const callServer = useActionCaller();
  const requestId = useRequestId();
  const request = useRequest(() => callServer(action, { ...input, requestId }), {
    onError: null,
    onSuccess(result) {
      onClose();
      onSuccess?.(result);
    },
  });
  return (
    <>
      <AppText>{message}</AppText>
      <SubmitButton
        form={{ ...request, submit: request.run }}
        label={confirmLabel}
        variant={variant}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}
