import '../support/native/systemModules';
import { createFakeAppState } from '@komora/dev/fakes/createFakeAppState';
import { render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, View } from 'react-native';
import { setOperatingSystem } from '../support/native/securityModules';
import { cacheStorage } from '../../src/platform/cacheStorage';
import { createConnectivity } from '../../src/platform/createConnectivity';
import { deviceLocale } from '../../src/platform/deviceLocale';
import { haptics } from '../../src/platform/haptics';
import Skeleton from '../../src/platform/Skeleton';
import { eraseCache, readCache, writeCacheEntry } from '../../src/services/cacheService';

const ENTRY = { entryId: 'sites:', data: ['Дім'], fetchedAtMs: 1 };

describe.each(['ios', 'android'])('system adapters on %s', operatingSystem => {
  beforeEach(() => setOperatingSystem(operatingSystem));

  it.each([
    [{ type: 'none', isConnected: false }, false],
    [{ type: 'unknown', isConnected: null }, true],
    [{ type: 'cellular', isConnected: true, isInternetReachable: false }, true],
  ])('reports the network state %j as %s', async (nativeState, expectedIsConnected) => {
    const listener = jest.fn();
    createConnectivity({ appState: createFakeAppState() }).subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);

    expect(listener).toHaveBeenLastCalledWith(expectedIsConnected);
  });

  it('reads the network state again after a resume', async () => {
    const appState = createFakeAppState('background');
    const listener = jest.fn();
    createConnectivity({ appState }).subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenCalled());
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });

    appState.setState('active');

    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  });

  it.each([
    ['success', 'notificationSuccess'],
    ['error', 'notificationError'],
  ])('plays the haptic %s as %s', (kind, expectedType) => {
    const trigger = jest.spyOn(NativeModules.RNHapticFeedback, 'trigger');
    haptics.trigger(kind);
    expect(trigger).toHaveBeenLastCalledWith(expectedType, expect.any(Object));
  });

  it('reads the first system language', () => {
    expect(deviceLocale.getLanguageCode()).toBe('uk');
  });

  it('reads back a cache entry', async () => {
    await writeCacheEntry(cacheStorage, { ...ENTRY, userId: 'user-1' });
    expect(
      await readCache(cacheStorage, { userId: 'user-1', isValidEntry: () => true }),
    ).toMatchObject([ENTRY]);
  });

  it('erases the cache and keeps other keys', async () => {
    await cacheStorage.setItem('settings:1:language', 'uk');
    await writeCacheEntry(cacheStorage, { ...ENTRY, userId: 'user-1' });
    await eraseCache(cacheStorage);
    expect(await cacheStorage.getAllKeys()).toEqual(['settings:1:language']);
  });

  it('fills a skeleton shape with the given colour', () => {
    render(
      <Skeleton backgroundColor="#E5ECFF" highlightColor="#F3F6FF">
        <View style={{ height: 10, width: 20 }} />
      </Skeleton>,
    );
    expect(JSON.stringify(screen.toJSON())).toContain('#E5ECFF');
  });
});
