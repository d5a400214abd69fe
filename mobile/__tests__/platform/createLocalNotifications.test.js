import { createFakeCacheStorage } from '@komora/dev/fakes/createFakeCacheStorage';
import { prepareNativeProcess } from '../support/native/notificationModules';

const EVENT_NAME = 'app.notifee.notification-event';
const NOTIFICATION = {
  id: 'alarm-1',
  channelId: 'critical',
  title: 'Battery fault · <b>R&D</b>',
  body: 'The battery has reported a fault.',
  data: { target: 'alerts' },
};
const PRESS_EVENT = { type: 1, detail: { notification: NOTIFICATION } };

function launchAdapter(operatingSystem, nativeResults = {}) {
  const nativeProcess = prepareNativeProcess(operatingSystem);
  for (const [methodName, result] of Object.entries(nativeResults)) {
    nativeProcess.nativeNotifee[methodName].mockResolvedValue(result);
  }
  const { createLocalNotifications } = require('../../src/platform/createLocalNotifications');
  const adapter = createLocalNotifications({ cacheStorage: createFakeCacheStorage() });
  return { ...nativeProcess, adapter };
}

function collectTaps(adapter) {
  const taps = [];
  adapter.onOpen(data => taps.push(data));
  return taps;
}

beforeEach(() => jest.useFakeTimers());

describe.each(['ios', 'android'])('local notifications on %s', operatingSystem => {
  it('reports an authorised app as granted', async () => {
    expect(await launchAdapter(operatingSystem).adapter.getPermission()).toBe('granted');
  });

  it('schedules a future notification at its timestamp', async () => {
    const { adapter, nativeNotifee } = launchAdapter(operatingSystem);
    const fireAtMs = Date.now() + 60_000;

    await adapter.schedule({ ...NOTIFICATION, fireAtMs });

    expect(nativeNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'alarm-1' },
      { timestamp: fireAtMs },
    ]);
  });

  it.each([-1, 0, 900])('displays a notification that is due in %d ms at once', async delayMs => {
    const { adapter, nativeNotifee } = launchAdapter(operatingSystem);

    await adapter.schedule({ ...NOTIFICATION, fireAtMs: Date.now() + delayMs });

    expect(nativeNotifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('lists the scheduled ids', async () => {
    expect(await launchAdapter(operatingSystem).adapter.listScheduledIds()).toEqual(['reminder-1']);
  });

  it('cancels displayed and scheduled notifications together', async () => {
    const { adapter, nativeNotifee } = launchAdapter(operatingSystem);

    await adapter.cancelAll();

    expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalledWith();
  });

  it('reports a press and ignores a dismissal', () => {
    const { adapter, emitEvent } = launchAdapter(operatingSystem);
    const taps = collectTaps(adapter);

    emitEvent(EVENT_NAME, { type: 0, detail: { notification: { id: 'alarm-2', data: {} } } });
    emitEvent(EVENT_NAME, PRESS_EVENT);

    expect(taps).toEqual([NOTIFICATION.data]);
  });

  it('keeps the tap of a cold start for a listener that registers later', async () => {
    const { adapter } = launchAdapter(operatingSystem, {
      getInitialNotification: PRESS_EVENT.detail,
    });
    await jest.advanceTimersByTimeAsync(0);

    expect(collectTaps(adapter)).toEqual([NOTIFICATION.data]);
  });

  it('reports a tap once when it is both the initial notification and an event', async () => {
    const { adapter, emitEvent } = launchAdapter(operatingSystem, {
      getInitialNotification: PRESS_EVENT.detail,
    });
    const taps = collectTaps(adapter);
    // NotifeeApiModule.m delays every event by one second.
    await jest.advanceTimersByTimeAsync(1000);

    emitEvent(EVENT_NAME, PRESS_EVENT);

    expect(taps).toHaveLength(1);
  });
});

describe('local notifications on Android only', () => {
  const DENIED = { getNotificationSettings: { authorizationStatus: 0, android: { alarm: 0 } } };

  it('reports undetermined before the first request, although the system says denied', async () => {
    expect(await launchAdapter('android', DENIED).adapter.getPermission()).toBe('undetermined');
  });

  it('reports denied after a refused request', async () => {
    expect(await launchAdapter('android', DENIED).adapter.requestPermission()).toBe('denied');
  });

  it('creates one channel per type', async () => {
    const { adapter, nativeNotifee } = launchAdapter('android');

    await adapter.configureChannels(channelId => channelId.toUpperCase());

    const [channels] = nativeNotifee.createChannels.mock.lastCall;
    expect(channels.map(channel => channel.name)).toEqual([
      'CRITICAL',
      'ALARMS',
      'LOWSOC',
      'OUTAGEREMINDER',
      'OUTAGE',
      'SCHEDULE',
    ]);
  });

  it('sets the channel, the icon and the press action that opens the app', async () => {
    const { adapter, nativeNotifee } = launchAdapter('android');

    await adapter.display({ ...NOTIFICATION, timestampMs: 1000 });

    expect(nativeNotifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      channelId: 'critical',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  it("escapes markup in a site's name", async () => {
    const { adapter, nativeNotifee } = launchAdapter('android');

    await adapter.display(NOTIFICATION);

    expect(nativeNotifee.displayNotification.mock.lastCall[0].title).toBe(
      'Battery fault · &lt;b>R&amp;D&lt;/b>',
    );
  });

  it.each([
    ['an exact alarm with the permission', {}, 3],
    ['an inexact alarm without the permission', DENIED, 1],
  ])('schedules %s', async (_title, nativeResults, expectedType) => {
    const { adapter, nativeNotifee } = launchAdapter('android', nativeResults);

    await adapter.schedule({ ...NOTIFICATION, fireAtMs: Date.now() + 60_000 });

    const [, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({ type: expectedType });
  });

  it('reports a press that arrives as a headless task', async () => {
    const { adapter, runHeadlessTask } = launchAdapter('android');

    await runHeadlessTask(EVENT_NAME, PRESS_EVENT);

    expect(collectTaps(adapter)).toEqual([NOTIFICATION.data]);
  });

  it.each([
    ['openSettings', 'openNotificationSettings'],
    ['openExactAlarmSettings', 'openAlarmPermissionSettings'],
  ])('%s calls the native %s', async (methodName, nativeMethodName) => {
    const { adapter, nativeNotifee } = launchAdapter('android');

    await adapter[methodName]();

    expect(nativeNotifee[nativeMethodName]).toHaveBeenCalledTimes(1);
  });
});

describe('local notifications on iOS only', () => {
  it.each([
    [-1, 'undetermined'],
    [0, 'denied'],
    [2, 'granted'],
  ])('maps authorizationStatus %s to %s', async (authorizationStatus, expectedPermission) => {
    const { adapter } = launchAdapter('ios', { getNotificationSettings: { authorizationStatus } });

    expect(await adapter.getPermission()).toBe(expectedPermission);
  });

  it('sends a critical alarm as time-sensitive plain text with sound', async () => {
    const { adapter, nativeNotifee } = launchAdapter('ios');

    await adapter.display(NOTIFICATION);

    expect(nativeNotifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: NOTIFICATION.title,
      ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
    });
  });

  it('reports a press that arrives as a background event', () => {
    const { adapter, emitEvent } = launchAdapter('ios');

    emitEvent(`${EVENT_NAME}-background`, PRESS_EVENT);

    expect(collectTaps(adapter)).toEqual([NOTIFICATION.data]);
  });

  it("opens the app's page in Settings", async () => {
    const { adapter, Linking } = launchAdapter('ios');

    await adapter.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
