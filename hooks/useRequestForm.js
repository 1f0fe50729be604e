import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../firebase/errors';
import { useActionCaller, useRequest } from './useRequest';

/**
 * A form that validates with `schema` and passes the parsed values to `sendRequest`.
 * A refusal that names one of its fields is shown there; any other becomes `errorMessage`.
 */
export function useRequestForm({ schema, defaultValues, sendRequest, onSuccess }) {
  const [errorMessage, setErrorMessage] = useState(null);
  const { control, handleSubmit, setError, setFocus, setValue, getValues, reset } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const request = useRequest(sendRequest, {
    onSuccess(result, values) {
      reset(getValues());
      return onSuccess?.(result, values);
    },
    onError(error) {
      const { field, message } = describeError(error);
      if (field && getValues(field) !== undefined)
        setError(field, { message }, { shouldFocus: true });
      else setErrorMessage(message);
    },
  });
  const submit = () => {
    setErrorMessage(null);
    return handleSubmit((values) => request.run(values))();
  };
  return {
    control,
    setFocus,
    setValue,
    submit,
    errorMessage,
    error: request.error,
    isPending: request.isPending,
  };
}

/** A form whose values are the input of a server action. */
export function useActionForm(actionName, options) {
  const callServer = useActionCaller();
  const requestId = useRequestId();
  return useRequestForm({
    ...options,
    sendRequest: (values) => callServer(actionName, { ...values, requestId }),
  });
}

/** An idempotency key that is stable while the component is mounted. */
export function useRequestId() {
  const [requestId] = useState(randomUUID);
  return requestId;
}
