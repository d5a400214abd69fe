import { validatePassword } from '@komora/domain/account';
import { object, ref, string } from 'yup';

// Each message is a translation key. Passwords are never trimmed.
const enteredPassword = string().required('access.validation.passwordRequired');

export const signInSchema = object({
  login: string().trim().required('access.validation.loginRequired'),
  password: enteredPassword,
});

export const passwordChangeSchema = object({
  currentPassword: enteredPassword,
  newPassword: string().test('newPassword', (password, { createError, parent }) => {
    const violation = validatePassword(password);
    if (violation) {
      return createError({
        message: { key: 'access.validation.passwordLength', params: violation.params },
      });
    }
    return (
      password !== parent.currentPassword ||
      createError({ message: 'access.validation.passwordUnchanged' })
    );
  }),
  repeatedPassword: string().oneOf([ref('newPassword')], 'access.validation.passwordMismatch'),
});

export const deletionSchema = object({ password: enteredPassword });
