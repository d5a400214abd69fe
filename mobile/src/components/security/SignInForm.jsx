import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import usePasswordForm from '../../hooks/usePasswordForm';
import useSession from '../../hooks/useSession';
import { signInSchema } from '../../utils/accountSchemas';
import Banner from '../common/Banner';
import Button from '../common/Button';
import TextField from '../common/TextField';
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
      <TextField
        secure
        ref={passwordInputRef}
        control={form.control}
        name="password"
        icon="lock-outline"
        label={t('access.signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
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
