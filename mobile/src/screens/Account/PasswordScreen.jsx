import { PASSWORD_LENGTH_RANGE } from '@komora/domain/account';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import TextField from '../../components/common/TextField';
import StackScreen from '../../components/layout/StackScreen';
import RequestErrorBanner from '../../components/security/RequestErrorBanner';
import useAccount from '../../hooks/useAccount';
import usePasswordForm from '../../hooks/usePasswordForm';
import { passwordChangeSchema } from '../../utils/accountSchemas';
import { showToast } from '../../utils/toast';

export default function PasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { changePassword } = useAccount();
  const newInputRef = useRef(null);
  const repeatedInputRef = useRef(null);
  const form = usePasswordForm({
    schema: passwordChangeSchema,
    passwordField: 'currentPassword',
    sendRequest: savePassword,
  });

  async function savePassword(passwords) {
    const error = await changePassword(passwords);
    if (!error) {
      showToast({
        tone: 'success',
        title: t('access.password.changed'),
        message: t('access.password.othersSignedOut'),
      });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
    return error;
  }

  return (
    <StackScreen title={t('access.password.title')}>
      <RequestErrorBanner error={form.requestError} />
      <TextField
        secure
        control={form.control}
        name="currentPassword"
        icon="lock-outline"
        label={t('access.password.current')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newInputRef.current.focus()}
      />
      <TextField
        secure
        ref={newInputRef}
        control={form.control}
        name="newPassword"
        icon="lock-plus-outline"
        label={t('access.password.new')}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatedInputRef.current.focus()}
      />
      <TextField
        secure
        ref={repeatedInputRef}
        control={form.control}
        name="repeatedPassword"
        icon="lock-check-outline"
        label={t('access.password.repeat')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Banner
        tone="primary"
        icon="information"
        title={t('access.password.minLength', PASSWORD_LENGTH_RANGE)}
        message={t('access.password.hint')}
      />
      <Button
        label={t('access.password.submit')}
        loading={form.isSubmitting}
        disabled={form.isOffline}
        onPress={form.submitForm}
      />
    </StackScreen>
  );
}
