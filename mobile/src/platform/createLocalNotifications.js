import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

const PERMISSION_REQUESTED_KEY = 'settings:1:notificationPermissionRequested';

// A tap that launches the app is reported both as an event and as the initial notification.
const DUPLICATE_OPEN_WINDOW_MS = 5000;

// Notifee refuses a past timestamp, and iOS drops a trigger whose whole second has already begun.
const MIN_TRIGGER_DELAY_MS = 2000;

// Android fixes a channel's importance and sound at creation, so a change needs a new channel id.
const CHANNELS = {
  critical: { importance: AndroidImportance.HIGH, interruptionLevel: 'timeSensitive' },
  alarms: { importance: AndroidImportance.HIGH, interruptionLevel: 'active' },
  lowSoc: { importance: AndroidImportance.HIGH, interruptionLevel: 'timeSensitive' },
  outageReminder: { importance: AndroidImportance.HIGH, interruptionLevel: 'timeSensitive' },
  outage: { importance: AndroidImportance.DEFAULT, interruptionLevel: 'active' },
  schedule: { importance: AndroidImportance.LOW, interruptionLevel: 'passive' },
};

/** Notifee parses title and body as HTML on Android, and both can contain a site's name. */
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toNotifeeNotification({ id, channelId, title, body, data = {}, timestampMs }) {
  return {
    id,
    data,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      showTimestamp: true,
      ...(timestampMs && { timestamp: timestampMs }),
    },
    ios: {
      sound: 'default',
      threadId: channelId,
      interruptionLevel: CHANNELS[channelId].interruptionLevel,
    },
  };
}

/** Returns `onOpen`. A tap that arrives before the listener is kept for it. */
function listenForTaps() {
  let listener = null;
  let pendingData = null;
  let lastTap = null;

  function reportTap({ id, data = {} }) {
    if (lastTap?.id === id && Date.now() - lastTap.atMs < DUPLICATE_OPEN_WINDOW_MS) {
      return;
    }
    lastTap = { id, atMs: Date.now() };
    pendingData = listener ? null : data;
    listener?.(data);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => initial && reportTap(initial.notification));

  return function onOpen(newListener) {
    listener = newListener;
    if (pendingData) {
      listener(pendingData);
      pendingData = null;
    }
  };
}

async function canScheduleExactAlarms() {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.ENABLED;
}

/** Must be called while the entry point loads, since it registers Notifee's background handler. */
export function createLocalNotifications({ cacheStorage }) {
  let channelCreation = Promise.resolve();

  async function getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    const wasRequested =
      Platform.OS === 'android'
        ? await cacheStorage.getItem(PERMISSION_REQUESTED_KEY)
        : authorizationStatus === AuthorizationStatus.DENIED;
    return wasRequested ? 'denied' : 'undetermined';
  }

  async function displayNotification(notification) {
    await channelCreation;
    await notifee.displayNotification(toNotifeeNotification(notification));
  }

  async function scheduleNotification({ fireAtMs, ...notification }) {
    // Android silently drops an exact alarm that lacks the permission.
    const type = (await canScheduleExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    if (fireAtMs - Date.now() < MIN_TRIGGER_DELAY_MS) {
      await notifee.cancelTriggerNotification(notification.id);
      await displayNotification(notification);
      return;
    }
    await notifee.createTriggerNotification(toNotifeeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAtMs,
      alarmManager: { type },
    });
  }

  return {
    // Android's limit; iOS keeps 64.
    maxScheduledCount: 50,
    getPermission,
    async requestPermission() {
      // Stored first: closing Android's prompt resumes the app, which reads the permission again.
      await cacheStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      await notifee.requestPermission();
      return getPermission();
    },
    // Notifee's openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    /** Creates the Android channels, or renames them. `getName` receives each channel id. */
    configureChannels(getName) {
      channelCreation = notifee.createChannels(
        Object.entries(CHANNELS).map(([id, { importance }]) => ({
          id,
          importance,
          name: getName(id),
          sound: 'default',
        })),
      );
      return channelCreation;
    },
    display: displayNotification,
    schedule: scheduleNotification,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onOpen: listenForTaps(),
  };
}
