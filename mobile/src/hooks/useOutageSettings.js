import { useTranslation } from 'react-i18next';
import {
  addMarkedWindow,
  removeMarkedWindow,
  saveOutageSettings,
} from '../store/thunks/outageThunks';
import { getRequestFailure } from '../utils/requestFailure';
import useConnection from './useConnection';
import useSite from './useSite';
import useSiteChange from './useSiteChange';

/** Each action resolves to whether it succeeded. `showsToast` is that of `useSiteChange`. */
export default function useOutageSettings({ showsToast } = {}) {
  const { t } = useTranslation();
  const site = useSite();
  const { isConnected } = useConnection();
  const { runChange, ...changeState } = useSiteChange({
    showsToast,
    describeError: error => ({
      title: t('outages.saveFailed'),
      message: t([
        `outages.errors.${error.code}`,
        `common.statusAdvice.${getRequestFailure(error)}`,
      ]),
    }),
  });

  return {
    ...changeState,
    canEdit: site.role !== 'viewer',
    isConnected,
    saveSettings: settings => runChange(saveOutageSettings(site.id, settings)),
    addWindow: window => runChange(addMarkedWindow(site.id, window)),
    removeWindow: windowId => runChange(removeMarkedWindow(site.id, windowId)),
  };
}
