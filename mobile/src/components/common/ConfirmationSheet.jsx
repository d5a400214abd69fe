import { useTranslation } from 'react-i18next';
import Button from './Button';
import Sheet from './Sheet';
import Typography from './Typography';

/** A Sheet that ends in a confirming button and Cancel. */
export default function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  disabled = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {message && <Typography color="muted">{message}</Typography>}
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        disabled={disabled}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="tonal" onPress={() => onClose()} />
    </Sheet>
  );
}
