import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useAccount } from '../context/account';
import { useServices } from '../context/services';
import { callAction } from '../firebase/actions';
import { describeError } from '../firebase/errors';
import { showErrorToast } from '../utils/toasts';

export const showRequestError = (error) => showErrorToast(describeError(error).message);

/** A user-initiated request. `run` ignores a double tap, and a failure is a toast by default. */
export function useRequest(
  sendRequest,
  { mutationKey, onSuccess, onError = showRequestError } = {},
) {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error, variables } = useMutation({
    mutationKey,
    mutationFn: (input) => sendRequest(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });
  const run = (input) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  };
  return {
    run,
    isPending,
    error,
    input: variables,
    errorMessage: error ? describeError(error).message : null,
  };
}

/** Returns `(actionName, input) => Promise` for the server's actions. */
export function useActionCaller() {
  const { client } = useServices();
  return (actionName, input) => callAction(client, actionName, input);
}

export function useAction(actionName, options) {
  const callServer = useActionCaller();
  return useRequest((input) => callServer(actionName, input), options);
}

/** Binds a `(client, userId, input)` function from firebase/writes to the signed-in account. */
export function useAccountWrite(write) {
  const { client } = useServices();
  const { userId } = useAccount();
  return (input) => write(client, userId, input);
}
