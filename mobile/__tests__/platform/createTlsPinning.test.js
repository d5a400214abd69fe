import { DeviceEventEmitter } from 'react-native';
import {
  buildNativeError,
  nativePinning,
  resetSecurityModules,
  setOperatingSystem,
} from '../support/native/securityModules';
import { createTlsPinning } from '../../src/platform/createTlsPinning';

const CONFIG = { apiHostname: 'api.example.com', publicKeyPins: ['first-pin', 'second-pin'] };

function emitMismatch() {
  DeviceEventEmitter.emit('pinning-error', { serverHostname: CONFIG.apiHostname });
}

let tlsPinning;

beforeEach(() => {
  jest.useFakeTimers();
  resetSecurityModules();
  tlsPinning = createTlsPinning(CONFIG);
});

async function checkMismatchSince(previousCount) {
  const result = tlsPinning.hasMismatchSince(previousCount);
  await jest.runAllTimersAsync();
  return result;
}

describe.each(['ios', 'android'])('TLS pinning on %s', operatingSystem => {
  beforeEach(() => setOperatingSystem(operatingSystem));

  it('pins exactly the API host, with no expiry', async () => {
    await tlsPinning.initialize();

    expect(nativePinning.initialize).toHaveBeenCalledWith({
      'api.example.com': { includeSubdomains: false, publicKeyHashes: CONFIG.publicKeyPins },
    });
  });

  it('initialises once for concurrent requests', async () => {
    await Promise.all([tlsPinning.initialize(), tlsPinning.initialize()]);

    expect(nativePinning.initialize).toHaveBeenCalledTimes(1);
  });

  it('keeps rejecting after the native module refused the pins', async () => {
    const error = buildNativeError('TrustKit configuration invalid', 'less than two pins');
    nativePinning.initialize.mockRejectedValueOnce(error);
    await tlsPinning.initialize().catch(() => {});

    await expect(tlsPinning.initialize()).rejects.toBe(error);
  });

  it('attributes an event during the request to that request', async () => {
    await tlsPinning.initialize();
    const previousCount = tlsPinning.getMismatchCount();

    emitMismatch();

    expect(await checkMismatchSince(previousCount)).toBe(true);
  });

  it('ignores an event from before the request', async () => {
    await tlsPinning.initialize();
    emitMismatch();

    expect(await checkMismatchSince(tlsPinning.getMismatchCount())).toBe(false);
  });
});

it('waits on iOS for an event that follows the failed request', async () => {
  setOperatingSystem('ios');
  await tlsPinning.initialize();

  setTimeout(emitMismatch, 50);

  expect(await checkMismatchSince(0)).toBe(true);
});
