import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import usePasswordForm from '../../hooks/usePasswordForm';
import useSession from '../../hooks/useSession';
import { signInSchema } from '../../utils/accountSchemas';
import Banner from '../common/Banner';
import Button from '../common/Button';
import TextField from '../common/TextField';
import PasswordField from './PasswordField';
import RequestErrorBanner from './RequestErrorBanner';

export default function SignInForm() {
  const { t } = useTranslation();
  const { signIn, signOutReason } = useSession();
  const passwordInputRef = useRef(null);
  const form = usePasswordForm({ schema: signInSchema, sendRequest: signIn });
  return (
    <>
      {signOutReason && !form.requestError && (
        <Banner
          icon="shield-lock"
          title={t(`access.signedOut.${signOutReason}.title`)}
          message={t(`access.signedOut.${signOutReason}.message`)}
        />
      )}
      <RequestErrorBanner error={form.requestError} />
      <TextField
        control={form.control}
        name="login"
        icon="account-outline"
        label={t('access.signIn.login')}
        autoComplete="username"
        keyboardType="email-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current.focus()}
      />
      <PasswordField
        ref={passwordInputRef}
        form={form}
        name="password"
        label={t('access.signIn.password')}
      />
      <Button
        label={t('access.signIn.submit')}
        loading={form.isSubmitting}
        disabled={form.isOffline}
        onPress={form.submitForm}
      />
    </>
  );
}
