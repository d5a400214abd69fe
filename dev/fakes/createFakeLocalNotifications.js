/**
 * An in-memory notification tray. A scheduled notification is displayed once `clock` has passed
 * its time. `permissionAnswer` is the result of the permission prompt.
 */
export function createFakeLocalNotifications({
  clock,
  permission = 'granted',
  permissionAnswer = 'granted',
}) {
  const scheduled = new Map();
  const displayed = new Map();
  const openedSettings = [];
  let hasExactAlarms = true;
  let openListener = null;
  let pendingData = null;

  function showNotification(notification, displayedAtMs) {
    if (permission === 'granted') {
      displayed.set(notification.id, { ...notification, displayedAtMs });
    }
  }

  function showDueNotifications() {
    for (const notification of scheduled.values()) {
      if (notification.fireAtMs <= clock.now()) {
        scheduled.delete(notification.id);
        showNotification(notification, notification.fireAtMs);
      }
    }
  }

  function listNotifications(notifications) {
    showDueNotifications();
    return [...notifications.values()];
  }

  return {
    maxScheduledCount: 50,
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'undetermined' ? permissionAnswer : permission;
      return permission;
    },
    openSettings: async () => openedSettings.push('notifications'),
    canScheduleExactAlarms: async () => hasExactAlarms,
    openExactAlarmSettings: async () => openedSettings.push('exactAlarms'),
    configureChannels: async () => {},
    display: async notification => showNotification(notification, clock.now()),
    async schedule(notification) {
      scheduled.set(notification.id, notification);
    },
    listScheduledIds: async () => listNotifications(scheduled).map(({ id }) => id),
    async cancel(id) {
      scheduled.delete(id);
      displayed.delete(id);
    },
    async cancelAll() {
      scheduled.clear();
      displayed.clear();
    },
    onOpen(listener) {
      openListener = listener;
      if (pendingData) {
        listener(pendingData);
        pendingData = null;
      }
    },

    openedSettings,
    listScheduled: () => listNotifications(scheduled),
    listDisplayed: () => listNotifications(displayed),
    tapNotification(id) {
      showDueNotifications();
      const { data = {} } = displayed.get(id);
      displayed.delete(id);
      pendingData = openListener ? null : data;
      openListener?.(data);
    },
    setPermission(newPermission) {
      permission = newPermission;
    },
    setExactAlarms(isAllowed) {
      hasExactAlarms = isAllowed;
    },
  };
}
