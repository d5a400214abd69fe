// Doubles of the native modules, so that the JavaScript of Notifee and of
// react-native-background-fetch, with its validation and per-OS branches, runs in the tests.

function createNativeModule(results) {
  const methods = Object.entries(results).map(([name, result]) => [
    name,
    jest.fn(async () => result),
  ]);
  return { ...Object.fromEntries(methods), addListener() {}, removeListeners() {} };
}

/**
 * Empties the module registry and prepares a process on `operatingSystem`. Notifee reads the OS
 * while it loads, so the adapter must be required after this call.
 */
export function prepareNativeProcess(operatingSystem) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = operatingSystem;
  NativeModules.NotifeeApiModule = createNativeModule({
    getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
    requestPermission: { authorizationStatus: 0 },
    getInitialNotification: null,
    getTriggerNotificationIds: ['reminder-1'],
    createChannels: null,
    displayNotification: null,
    createTriggerNotification: null,
    cancelNotification: null,
    cancelTriggerNotification: null,
    cancelAllNotifications: null,
    cancelAllNotificationsWithIds: null,
    openNotificationSettings: null,
    openAlarmPermissionSettings: null,
  });
  NativeModules.NotifeeApiModule.ANDROID_API_LEVEL = 34;
  NativeModules.RNBackgroundFetch = createNativeModule({ configure: 2, finish: null });

  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  return {
    nativeNotifee: NativeModules.NotifeeApiModule,
    nativeFetch: NativeModules.RNBackgroundFetch,
    Linking,
    emitEvent: (name, payload) => DeviceEventEmitter.emit(name, payload),
    runHeadlessTask: (name, payload) => headlessTasks.get(name)()(payload),
  };
}
