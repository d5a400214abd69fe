import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  addMarkedWindow,
  removeMarkedWindow,
  saveOutageSettings,
} from '../store/thunks/outageThunks';
import { getRequestFailure } from '../utils/requestFailure';
import { showToast } from '../utils/toast';
import useConnection from './useConnection';
import usePendingCallback from './usePendingCallback';
import usePlatform from './usePlatform';
import useSite from './useSite';

/**
 * Each action resolves to whether the server accepted it. A sheet covers toasts, so it turns
 * `showsToast` off and renders `failureMessage` itself.
 */
export default function useOutageSettings({ showsToast = true } = {}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const site = useSite();
  const { haptics } = usePlatform();
  const { isConnected } = useConnection();
  const [failureMessage, setFailureMessage] = useState(null);

  const [runChange, isSaving] = usePendingCallback(async thunk => {
    const error = await dispatch(thunk);
    haptics.trigger(error ? 'error' : 'success');
    const message =
      error &&
      t([`outages.errors.${error.code}`, `common.statusAdvice.${getRequestFailure(error)}`]);
    setFailureMessage(message);
    if (error && error.kind !== 'cancelled' && showsToast) {
      showToast({ tone: 'error', title: t('outages.saveFailed'), message });
    }
    return !error;
  });

  return {
    canEdit: site.role !== 'viewer',
    isConnected,
    isSaving,
    failureMessage,
    saveSettings: settings => runChange(saveOutageSettings(site.id, settings)),
    addWindow: window => runChange(addMarkedWindow(site.id, window)),
    removeWindow: windowId => runChange(removeMarkedWindow(site.id, windowId)),
  };
}
