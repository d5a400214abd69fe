import TextField from '../common/TextField';

/**
 * A field of a `usePasswordForm` form. Its return key focuses `nextInputRef`, or else submits.
 * `isNew` makes a password manager suggest a password instead of filling the saved one.
 */
export default function PasswordField({ form, isNew = false, nextInputRef, ...fieldProps }) {
  return (
    <TextField
      secure
      control={form.control}
      icon={isNew ? 'lock-plus-outline' : 'lock-outline'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType={nextInputRef ? 'next' : 'go'}
      submitBehavior={nextInputRef ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextInputRef ? () => nextInputRef.current.focus() : form.submitForm}
      {...fieldProps}
    />
  );
}
