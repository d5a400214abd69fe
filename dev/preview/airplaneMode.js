// A cookie survives a restart of the app and lets the preview's proxy drop its requests.
export const AIRPLANE_MODE_COOKIE = 'airplaneMode=on';

export function isAirplaneModeOn() {
  return document.cookie.includes(AIRPLANE_MODE_COOKIE);
}

export function storeAirplaneMode(isOn) {
  document.cookie = isOn ? AIRPLANE_MODE_COOKIE : `${AIRPLANE_MODE_COOKIE}; max-age=0`;
}
