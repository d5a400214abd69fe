import { PASSWORD_LENGTH_RANGE } from '@komora/domain/account';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import StackScreen from '../../components/layout/StackScreen';
import PasswordField from '../../components/security/PasswordField';
import RequestErrorBanner from '../../components/security/RequestErrorBanner';
import useAccount from '../../hooks/useAccount';
import usePasswordForm from '../../hooks/usePasswordForm';
import useScreenExit from '../../hooks/useScreenExit';
import { passwordChangeSchema } from '../../utils/accountSchemas';
import { showToast } from '../../utils/toast';

export default function PasswordScreen() {
  const { goBack } = useScreenExit();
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
      goBack();
    }
    return error;
  }

  return (
    <StackScreen title={t('access.password.title')}>
      <RequestErrorBanner error={form.requestError} />
      <PasswordField
        form={form}
        name="currentPassword"
        label={t('access.password.current')}
        nextInputRef={newInputRef}
      />
      <PasswordField
        isNew
        ref={newInputRef}
        form={form}
        name="newPassword"
        label={t('access.password.new')}
        nextInputRef={repeatedInputRef}
      />
      <PasswordField
        isNew
        ref={repeatedInputRef}
        form={form}
        name="repeatedPassword"
        label={t('access.password.repeat')}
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
