import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@komora/domain/time';
import { act } from '@testing-library/react-native';
import { changeLanguage } from '../../src/store/slices/languageSlice';
import { refreshAlarms } from '../../src/store/thunks/alarmThunks';
import { updatePrefs } from '../../src/store/thunks/preferenceThunks';
import { signOut } from '../../src/store/thunks/sessionThunks';
import { buildAlarm } from '../support/alarmBuilders';
import { buildTelemetry, SITE_ID } from '../support/builders';
import { replyWithError } from '../support/createMockServer';
import { buildOutages, buildWindow, toKyivMs } from '../support/outageBuilders';
import { advanceTime, flushUpdates, pressByRole, restartApp } from '../support/renderApp';
import { OUTAGES_ROUTE, renderWithOutages } from '../support/renderOutages';

const IMMINENT_OUTAGE = { windows: [buildWindow('13:30', '17:00')] };

function listScheduled({ localNotifications }, channelId = 'outageReminder') {
  return localNotifications.listScheduled().filter(entry => entry.channelId === channelId);
}

/** The Date header has whole seconds, so times are compared to the minute. */
function listFireTimes(platform, channelId) {
  return listScheduled(platform, channelId).map(
    ({ fireAtMs }) => Math.round(fireAtMs / MINUTE_MS) * MINUTE_MS,
  );
}

async function runAndFlush(operation) {
  act(() => {
    operation();
  });
  await flushUpdates();
}

async function runBackgroundFetch({ appState, backgroundFetch }) {
  await runAndFlush(() => appState.setState('background'));
  await runAndFlush(backgroundFetch.triggerFetch);
}

describe('outage reminders', () => {
  it('schedules a reminder at the start minus the lead time', async () => {
    const { platform } = await renderWithOutages();
    expect(listFireTimes(platform)).toEqual([toKyivMs('15:30')]);
  });

  it('moves the reminder when the lead time changes', async () => {
    const { platform } = await renderWithOutages();
    await pressByRole('tab', 'Outages');
    await pressByRole('radio', '90 minutes before');
    expect(listFireTimes(platform)).toEqual([toKyivMs('14:30')]);
  });

  it('moves the reminder when a background fetch finds a revised window', async () => {
    const { platform, server } = await renderWithOutages();
    server.routes[OUTAGES_ROUTE] = buildOutages({ windows: [buildWindow('18:00', '20:00')] });
    await runBackgroundFetch(platform);
    expect(listFireTimes(platform)).toEqual([toKyivMs('17:30')]);
  });

  it('moves the reminder when an alert announces a change', async () => {
    const { platform, server, store } = await renderWithOutages();
    const alarm = buildAlarm({ source: 'outage', code: 'OUTAGE_SCHEDULE_CHANGED' });
    server.routes['GET /alarms'] = { items: [alarm], nextCursor: null };
    server.routes[OUTAGES_ROUTE] = buildOutages({ windows: [buildWindow('18:00', '20:00')] });
    await runAndFlush(() => store.dispatch(refreshAlarms()));
    expect(listFireTimes(platform)).toEqual([toKyivMs('17:30')]);
  });

  it('keeps the reminder when a refresh fails', async () => {
    const { platform, server } = await renderWithOutages();
    server.routes[OUTAGES_ROUTE] = replyWithError(500);
    await runBackgroundFetch(platform);
    expect(listFireTimes(platform)).toEqual([toKyivMs('15:30')]);
  });

  it('rewrites the reminder when the language changes', async () => {
    const { platform, store } = await renderWithOutages();
    await runAndFlush(() => store.dispatch(changeLanguage('uk')));
    expect(listScheduled(platform)).toMatchObject([{ title: 'Світла не буде з 16:00' }]);
  });

  it.each([
    ['the toggle is turned off', () => updatePrefs({ outage: false })],
    ['the site is muted', () => updatePrefs({ mutedSiteIds: [SITE_ID] })],
    ['the user signs out', () => signOut()],
  ])('cancels the reminder when %s', async (_description, createThunk) => {
    const { platform, store } = await renderWithOutages();
    await runAndFlush(() => store.dispatch(createThunk()));
    expect(listScheduled(platform)).toEqual([]);
  });

  it('gives no reminder for a window that is underway', async () => {
    const outages = { windows: [buildWindow('13:00', '15:00')] };
    const { platform } = await renderWithOutages({ outages });
    expect([...listScheduled(platform), ...platform.localNotifications.listDisplayed()]).toEqual(
      [],
    );
  });

  it('reminds at once of a window first seen inside its lead time', async () => {
    const { platform } = await renderWithOutages({ outages: IMMINENT_OUTAGE });
    expect(platform.localNotifications.listDisplayed()).toMatchObject([
      { title: 'Power goes off at 13:30', body: 'Home: planned outage 13:30–\u206017:00.' },
    ]);
  });

  it('does not repeat a delivered reminder after a restart', async () => {
    const firstLaunch = await renderWithOutages({ outages: IMMINENT_OUTAGE });
    const { platform } = await restartApp(firstLaunch.platform);
    await flushUpdates();
    expect(platform.localNotifications.listDisplayed()).toEqual([]);
  });

  it('stays within the limit on pending notifications', async () => {
    const windows = Array.from({ length: 60 }, (_, index) => {
      const startMs = toKyivMs('15:00') + index * 30 * MINUTE_MS;
      return {
        start: toIsoString(startMs),
        end: toIsoString(startMs + MINUTE_MS),
        kind: 'planned',
      };
    });
    const { platform } = await renderWithOutages({ outages: { windows } });
    expect(listScheduled(platform)).toHaveLength(platform.localNotifications.maxScheduledCount - 1);
  });

  it('allows for a phone clock that is an hour fast', async () => {
    const { platform, server } = await renderWithOutages();
    server.getNowMs = () => Date.now() - HOUR_MS;
    await runBackgroundFetch(platform);
    expect(listFireTimes(platform)).toEqual([toKyivMs('16:30')]);
  });
});

describe('low-charge estimate', () => {
  it('is scheduled for the predicted time and worded as an estimate', async () => {
    const { platform } = await renderWithOutages();
    expect(listFireTimes(platform, 'lowSoc')).toEqual([toKyivMs('19:05')]);
    expect(listScheduled(platform, 'lowSoc')[0].body).toMatch(/estimated .* at about 19:05/);
  });

  it('is corrected by a background fetch', async () => {
    const { platform, server } = await renderWithOutages();
    server.routes[`GET /sites/${SITE_ID}/telemetry`] = () => buildTelemetry({ socPct: 40 });
    await runBackgroundFetch(platform);
    expect(listFireTimes(platform, 'lowSoc')).toEqual([toKyivMs('18:05')]);
  });

  it('is cancelled once the battery has enough charge', async () => {
    const { platform, server } = await renderWithOutages();
    server.routes[`GET /sites/${SITE_ID}/telemetry`] = () => buildTelemetry({ socPct: 80 });
    await advanceTime(10 * SECOND_MS);
    expect(listScheduled(platform, 'lowSoc')).toEqual([]);
  });

  it('follows the low-charge toggle', async () => {
    const { platform } = await renderWithOutages({ prefs: { lowSoc: false } });
    expect(listScheduled(platform, 'lowSoc')).toEqual([]);
  });
});
