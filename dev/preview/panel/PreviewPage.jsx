import { useCallback, useRef } from 'react';
import { TEST_LOGINS } from '../../testLogins';
import NotificationTray from './NotificationTray';
import PhoneControls, { INITIAL_PHONE_SETTINGS } from './PhoneControls';
import ScenarioControls from './ScenarioControls';

function getAppUrl(phoneSettings) {
  return `/app.html?${new URLSearchParams(phoneSettings)}`;
}

export default function PreviewPage() {
  const frameRef = useRef(null);
  const getPhone = useCallback(() => frameRef.current.contentWindow.phone, []);
  const restartApp = phoneSettings =>
    frameRef.current.contentWindow.location.replace(getAppUrl(phoneSettings));
  const logins = Object.values(TEST_LOGINS).map(({ login }) => login);

  return (
    <main>
      <iframe ref={frameRef} title="Komora" src={getAppUrl(INITIAL_PHONE_SETTINGS)} />
      <aside>
        <section>
          <h2>Test logins</h2>
          <p>{logins.join(', ')}</p>
          <p>
            Password: <code>{TEST_LOGINS.owner.password}</code>
          </p>
        </section>
        <NotificationTray getPhone={getPhone} />
        <PhoneControls getPhone={getPhone} onRestart={restartApp} />
        <ScenarioControls />
      </aside>
    </main>
  );
}
