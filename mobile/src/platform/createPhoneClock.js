import { NativeModules } from 'react-native';

/**
 * `Date.now` follows the user's clock setting and `performance.now` stops while the phone sleeps,
 * so elapsed time comes from the ElapsedClock module of android/ and ios/.
 */
export function createPhoneClock() {
  return {
    now: () => Date.now(),
    monotonicNow: () => NativeModules.ElapsedClock.getElapsedMs(),
  };
}
