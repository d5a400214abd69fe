import {
  listSentryEnvelopes,
  nativeSentry,
  resetSecurityModules,
  setOperatingSystem,
} from '../support/native/securityModules';
import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';
import { createCrashReporter } from '../../src/platform/createCrashReporter';

const SENTRY_DSN = 'https://publickey@sentry.example.com/1';
const MARKER_TOKEN = 'markerTokenWithoutAnyDigit-markerTokenSuffix';
const MARKER_READING = '51.2345';

async function readSentText() {
  await Sentry.flush();
  return listSentryEnvelopes().join('\n');
}

async function readSentEvent() {
  const [, , eventLine] = (await readSentText()).split('\n');
  return JSON.parse(eventLine);
}

beforeAll(() => {
  global.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
  // The SDK passes each error on to this handler, and the default one rethrows it.
  global.ErrorUtils.setGlobalHandler(() => {});
});

beforeEach(() => {
  // A debug build would ask Metro to symbolicate each event.
  jest.replaceProperty(global, '__DEV__', false);
  resetSecurityModules();
});

it('sends nothing without a DSN', async () => {
  createCrashReporter({ sentryDsn: null }).captureError(new Error('Render failed'));

  expect(await readSentText()).toBe('');
});

describe.each(['ios', 'android'])('crash reporter on %s', operatingSystem => {
  let crashReporter;

  beforeEach(() => {
    setOperatingSystem(operatingSystem);
    crashReporter = createCrashReporter({ sentryDsn: SENTRY_DSN });
  });

  it('reports the type, message and stack of an error', async () => {
    crashReporter.captureError(new TypeError("Cannot read property 'socPct' of undefined"));

    expect((await readSentEvent()).exception.values[0]).toMatchObject({
      type: 'TypeError',
      value: "Cannot read property 'socPct' of undefined",
      stacktrace: { frames: expect.arrayContaining([expect.objectContaining({ in_app: true })]) },
    });
  });

  it('reports an unhandled error', async () => {
    await global.ErrorUtils.getGlobalHandler()(new Error('Timer callback failed'), false);

    expect(await readSentText()).toContain('Timer callback failed');
  });

  it('reports an unhandled rejection', async () => {
    const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, new Error('Thunk failed'));

    expect(await readSentText()).toContain('Thunk failed');
  });

  it('reports a command failure by type, status and reason only', async () => {
    const failure = { type: 'charge', status: 'rejected', reason: 'SOC_AT_MAXIMUM', powerKW: 3 };

    crashReporter.captureCommandFailure(failure);

    expect((await readSentEvent()).tags).toEqual({
      commandType: 'charge',
      commandStatus: 'rejected',
      commandReason: 'SOC_AT_MAXIMUM',
    });
  });

  it('redacts a token, a reading and an email address in a message', async () => {
    crashReporter.captureError(
      new Error(`Refused ${MARKER_TOKEN} at ${MARKER_READING} for name@example.com`),
    );

    expect((await readSentEvent()).exception.values[0].value).toBe(
      'Refused [redacted] at [redacted] for [redacted]',
    );
  });

  it('omits the headers and body of an AxiosError', async () => {
    const config = { headers: { Authorization: MARKER_TOKEN }, data: MARKER_READING };

    crashReporter.captureError(new AxiosError('Network Error', 'ERR_NETWORK', config));

    expect(JSON.stringify(await readSentEvent())).not.toMatch(/markerToken|51\.2345/);
  });

  it('omits the fields of a rejected plain object', async () => {
    crashReporter.captureError({ accessToken: MARKER_TOKEN, voltageV: MARKER_READING });

    expect(JSON.stringify(await readSentEvent())).not.toMatch(/markerToken|51\.2345/);
  });

  it('omits the identifiers and breadcrumbs that the native SDK supplies', async () => {
    crashReporter.captureError(new Error('Render failed'));

    expect(JSON.stringify(await readSentEvent())).not.toMatch(
      /native-(installation-id|device-name|breadcrumb)/,
    );
  });

  it('switches off collection in the native SDK, which bypasses beforeSend', () => {
    expect(nativeSentry.initNativeSdk.mock.calls[0][0]).toMatchObject({
      attachScreenshot: false,
      enableAppHangTracking: false,
      enableAutoSessionTracking: false,
      enableNativeCrashHandling: false,
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
    });
  });
});
