import { ACCOUNT_DELETION_PERIOD_DAYS } from '@komora/domain/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import usePasswordForm from '../../hooks/usePasswordForm';
import { deletionSchema } from '../../utils/accountSchemas';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmationSheet from '../common/ConfirmationSheet';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import PasswordField from './PasswordField';
import RequestErrorBanner from './RequestErrorBanner';

const CONSEQUENCE_ICONS = {
  account: 'account-remove',
  sites: 'home-remove',
  sharedSites: 'account-multiple',
};

export default function DeletionRequestForm({ onRequest }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = usePasswordForm({
    schema: deletionSchema,
    sendRequest: ({ password }) => onRequest(password),
  });
  const period = t('access.deletion.period', { count: ACCOUNT_DELETION_PERIOD_DAYS });

  function askForConfirmation() {
    Keyboard.dismiss();
    form.validateForm(() => setIsConfirming(true));
  }

  function handleConfirm() {
    setIsConfirming(false);
    form.submitForm();
  }

  // The field comes before the details so that the keyboard never covers it.
  return (
    <>
      <Banner
        tone="primary"
        icon="timer-sand"
        title={t('access.deletion.introTitle', { period })}
        message={t('access.deletion.intro')}
      />
      <RequestErrorBanner error={form.requestError} />
      <PasswordField
        form={form}
        name="password"
        label={t('access.password.current')}
        onSubmitEditing={askForConfirmation}
      />
      <RowGroup>
        {Object.entries(CONSEQUENCE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            tone={name === 'sharedSites' ? 'primary' : 'error'}
            title={t(`access.deletion.consequences.${name}.title`)}
            subtitle={t(`access.deletion.consequences.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Button
        variant="danger"
        label={t('access.deletion.submit')}
        loading={form.isSubmitting}
        disabled={form.isOffline}
        onPress={askForConfirmation}
      />
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        icon="trash-can-outline"
        tone="error"
        title={t('access.deletion.confirmTitle')}
        message={t('access.deletion.confirmMessage', { period })}
        confirmLabel={t('access.deletion.confirm', { period })}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
