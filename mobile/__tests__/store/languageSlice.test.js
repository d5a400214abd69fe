import { changeLanguage } from '../../src/store/slices/languageSlice';
import { flushPromises, startSignedInRuntime } from '../support/startRuntime';

describe('a change of the system language in the background', () => {
  async function changeSystemLanguage({ appState, deviceLocale }, languageCode) {
    appState.setState('background');
    deviceLocale.getLanguageCode = () => languageCode;
    appState.setState('active');
    await flushPromises();
  }

  it('applies on resume', async () => {
    const app = await startSignedInRuntime();

    await changeSystemLanguage(app, 'uk');

    expect(app.getState().language).toBe('uk');
  });

  it("does not replace the user's choice", async () => {
    const app = await startSignedInRuntime();
    await app.runThunk(changeLanguage('en'));

    await changeSystemLanguage(app, 'uk');

    expect(app.getState().language).toBe('en');
  });
});
