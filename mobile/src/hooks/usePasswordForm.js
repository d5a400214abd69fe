import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import useConnection from './useConnection';
import usePlatform from './usePlatform';

const PASSWORD_ERROR_MESSAGES = {
  INVALID_CREDENTIALS: 'access.validation.invalidCredentials',
  PASSWORD_INCORRECT: 'access.validation.passwordIncorrect',
};

/**
 * A form whose password the server checks. `sendRequest(values)` resolves to null or to a
 * serialised error. A refused password is shown under `passwordField`; any other error becomes
 * `requestError`.
 */
export default function usePasswordForm({ schema, passwordField = 'password', sendRequest }) {
  const { haptics } = usePlatform();
  const isOffline = useConnection().connectionStatus === 'offline';
  const [requestError, setRequestError] = useState(null);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: yupResolver(schema),
    defaultValues: Object.fromEntries(Object.keys(schema.fields).map(name => [name, ''])),
  });
  const { isSubmitting } = formState;

  async function sendValues(values) {
    setRequestError(null);
    const error = await sendRequest(values);
    if (!error) {
      return;
    }
    haptics.trigger('error');
    const message = PASSWORD_ERROR_MESSAGES[error.code];
    if (message) {
      setError(passwordField, { message });
    } else {
      setRequestError(error);
    }
  }

  // The keyboard's return key submits even while the button is disabled.
  function submitForm() {
    if (!isSubmitting && !isOffline) {
      handleSubmit(sendValues)();
    }
  }

  return {
    control,
    isOffline,
    isSubmitting,
    requestError,
    submitForm,
    validateForm: onValid => handleSubmit(onValid)(),
  };
}
