import { useIsOffline } from '../../context/connection';
import { useAction } from '../../hooks/useRequest';
import Button from './Button';

/** A button that calls a server action. It is disabled offline. */
export default function ActionButton({ action, input, onSuccess, disabled, ...buttonProps }) {
  const isOffline = useIsOffline();
  const request = useAction(action, { onSuccess });
  return (
    <Button
      {...buttonProps}
      disabled={disabled || isOffline}
      isBusy={request.isPending}
      onPress={() => request.run(input)}
    />
  );
}
