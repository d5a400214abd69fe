import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

export default function NotificationTray({ getPhone }) {
  const [{ displayed, scheduled }, setNotifications] = useState({ displayed: [], scheduled: [] });

  useEffect(() => {
    const intervalId = setInterval(() => {
      const tray = getPhone()?.platform.localNotifications;
      setNotifications({
        displayed: tray?.listDisplayed() ?? [],
        scheduled: tray?.listScheduled() ?? [],
      });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [getPhone]);

  return (
    <section>
      <h2>Notification tray</h2>
      {displayed.length === 0 && <p>Empty</p>}
      {displayed.map(({ id, title, body }) => (
        <button
          key={id}
          className="notification"
          onClick={() => getPhone().platform.localNotifications.tapNotification(id)}
        >
          {title}
          <span>{body}</span>
        </button>
      ))}
      {scheduled.map(({ id, title, fireAtMs }) => (
        <p key={id}>
          Scheduled for {new Date(fireAtMs).toLocaleString()}: {title}
        </p>
      ))}
    </section>
  );
}
