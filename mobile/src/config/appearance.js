export const ACTION_APPEARANCE = {
  charge: { icon: 'arrow-up-bold', tone: 'success' },
  discharge: { icon: 'arrow-down-bold', tone: 'warning' },
  idle: { icon: 'pause', tone: 'primary' },
};

export const ACTION_CHART_COLORS = {
  charge: 'chartCharge',
  discharge: 'chartDischarge',
  idle: 'primary',
};

export const MODE_ICONS = {
  manual: 'gesture-tap',
  selfConsumption: 'home-lightning-bolt',
  arbitrage: 'swap-vertical',
  backupReserve: 'shield-home',
};

/** Icon and tone for each value of `selectLiveStatus` and each connection failure. */
export const STATUS_APPEARANCE = {
  live: { icon: 'check-circle', tone: 'success' },
  updating: { icon: 'sync', tone: 'muted' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  unreachable: { icon: 'server-off', tone: 'warning' },
  pinMismatch: { icon: 'shield-alert', tone: 'error' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  neverReported: { icon: 'timer-sand', tone: 'muted' },
  siteOffline: { icon: 'access-point-off', tone: 'error' },
  stale: { icon: 'history', tone: 'warning' },
};
