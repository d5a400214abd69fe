/** A PushGateway without a server: `emitAlarms` delivers alarm, low-SOC and schedule events. */
export function createFakePushGateway({ localNotifications }) {
  let handleMessage = null;
  let registeredToken = null;
  return {
    register(token) {
      registeredToken = token;
    },
    unregister() {
      registeredToken = null;
    },
    onMessage(handler) {
      handleMessage = handler;
    },
    onOpen: localNotifications.onOpen,
    fetchPending: async () => {},

    getRegisteredToken: () => registeredToken,
    emitAlarms: alarms => handleMessage(alarms),
  };
}
