import { useState } from 'react';
import { isAirplaneModeOn } from '../airplaneMode';

const BACKGROUND_DURATION_MS = 6 * 60_000;

const SELECTS = [
  { name: 'sensorType', label: 'Biometric sensor', values: ['fingerprint', 'face', 'none'] },
  {
    name: 'biometricOutcome',
    label: 'Biometric result',
    values: ['success', 'failed', 'cancelled', 'lockedOut', 'enrollmentChanged'],
  },
  {
    name: 'notificationPermission',
    label: 'Notification permission',
    values: ['granted', 'undetermined', 'denied'],
  },
  { name: 'exactAlarms', label: 'Exact alarms', values: ['allowed', 'denied'] },
  { name: 'certificate', label: 'Server certificate', values: ['pinned', 'mismatch'] },
];

export const INITIAL_PHONE_SETTINGS = Object.fromEntries(
  SELECTS.map(({ name, values }) => [name, values[0]]),
);

export default function PhoneControls({ getPhone, onRestart }) {
  const [settings, setSettings] = useState(INITIAL_PHONE_SETTINGS);
  const [isInBackground, setIsInBackground] = useState(false);

  function changeSetting(name, value) {
    setSettings({ ...settings, [name]: value });
    getPhone().phoneSettings[name](value);
  }

  function changeBackground(isOn) {
    setIsInBackground(isOn);
    getPhone().platform.appState.setState(isOn ? 'background' : 'active');
  }

  function resumeAfterLockTimeout() {
    changeBackground(true);
    getPhone().platform.clock.advance(BACKGROUND_DURATION_MS);
    changeBackground(false);
  }

  function restartApp() {
    setIsInBackground(false);
    onRestart(settings);
  }

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          defaultChecked={isAirplaneModeOn()}
          onChange={event => getPhone().setAirplaneMode(event.target.checked)}
        />
      </label>
      <label>
        In the background
        <input
          type="checkbox"
          checked={isInBackground}
          onChange={event => changeBackground(event.target.checked)}
        />
      </label>
      {SELECTS.map(({ name, label, values }) => (
        <label key={name}>
          {label}
          <select
            value={settings[name]}
            onChange={event => changeSetting(name, event.target.value)}
          >
            {values.map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={restartApp}>Restart the app</button>
      <button onClick={resumeAfterLockTimeout}>Resume after 6 min</button>
      <button onClick={() => getPhone().platform.backgroundFetch.triggerFetch()}>
        Run background fetch
      </button>
    </section>
  );
}
