import { createFakePlatform } from '@komora/dev/fakes/createFakePlatform';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { createApi } from '../../src/api/createApi';
import { createTokenStore } from '../../src/api/createTokenStore';

beforeEach(() => jest.useFakeTimers());

/** Creates a signed-in API client. `server` is the axios mock that answers it. */
export function createTestApi() {
  const server = new MockAdapter(axios);
  const platform = createFakePlatform({ config: { apiUrl: 'https://api.example.com' } });
  const listeners = {
    onServerReply: jest.fn(),
    onConnectionFailure: jest.fn(),
    onSessionExpired: jest.fn(),
  };
  const tokenStore = createTokenStore(platform);
  tokenStore.beginSession({ accessToken: 'access-1', refreshToken: 'refresh-1' });
  const api = createApi({ platform, tokenStore, ...listeners });
  return { api, listeners, platform, server, tokenStore };
}

export function delayReply(delayMs, ...reply) {
  return () => new Promise(resolve => setTimeout(() => resolve(reply), delayMs));
}

/** Resolves to the response body or to the error, after running every timer. */
export async function settleRequest(request) {
  const outcome = request.catch(error => error);
  await jest.runAllTimersAsync();
  return outcome;
}
