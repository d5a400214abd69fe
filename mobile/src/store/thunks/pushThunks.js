import { object, string } from 'yup';
import { getInstallationToken } from '../../services/installationTokenService';
import { buildAlarmNotifications } from '../../utils/alarmNotifications';
import { selectFormatByTimezone } from '../selectors/alarmSelectors';
import { selectIsSignedIn } from '../selectors/sessionSelectors';
import { openRequestChanged, permissionChanged } from '../slices/alertSlice';
import { selectIsForeground } from '../slices/connectionSlice';
import { refreshAlarms } from './alarmThunks';

// On Android any app can start our activity with notification data of its own.
const openRequestSchema = object({
  target: string().oneOf(['alarm', 'alerts', 'outages']).required(),
  siteId: string(),
  alarmId: string()
    .uuid()
    .when('target', { is: 'alarm', then: schema => schema.required() }),
});

function showAlarms(alarms) {
  return async (dispatch, getState, { crashReporter, localNotifications }) => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const notifications = buildAlarmNotifications(alarms, selectFormatByTimezone(getState()));
    await Promise.all(
      notifications.map(notification =>
        localNotifications.display(notification).catch(crashReporter.captureError),
      ),
    );
    if (selectIsForeground(getState())) {
      dispatch(refreshAlarms());
    }
  };
}

export function startPush() {
  return async (dispatch, getState, { cacheStorage, pushGateway }) => {
    pushGateway.onMessage(alarms => dispatch(showAlarms(alarms)));
    pushGateway.onOpen(data => {
      if (selectIsSignedIn(getState()) && openRequestSchema.isValidSync(data, { strict: true })) {
        dispatch(openRequestChanged(data));
      }
    });
    const token = await getInstallationToken(cacheStorage);
    if (selectIsSignedIn(getState())) {
      pushGateway.register(token);
    }
  };
}

/** The background task. A headless launch can reach it before the sign-in listener has finished. */
export function collectPendingAlarms() {
  return async (dispatch, _getState, { pushGateway }) => {
    await dispatch(startPush());
    await pushGateway.fetchPending();
    await dispatch(refreshAlarms());
  };
}

export function refreshNotificationPermission() {
  return async (dispatch, _getState, { localNotifications }) => {
    dispatch(permissionChanged(await localNotifications.getPermission()));
  };
}

export function requestNotificationPermission() {
  return async (dispatch, _getState, { localNotifications }) => {
    dispatch(permissionChanged(await localNotifications.requestPermission()));
  };
}
