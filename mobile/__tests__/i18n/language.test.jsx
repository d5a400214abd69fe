import { act, screen } from '@testing-library/react-native';
import { pressByRole, renderApp, restartApp } from '../support/renderApp';

describe('language', () => {
  it.each([
    ['uk', 'Огляд'],
    ['en', 'Dashboard'],
    ['pl', 'Dashboard'],
  ])(
    'labels the first tab for the system language %s "%s"',
    async (languageCode, expectedLabel) => {
      await renderApp({ platform: { deviceLocale: { getLanguageCode: () => languageCode } } });
      expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('keeps a choice made offline across a restart', async () => {
    const { platform } = await renderApp();
    act(() => platform.connectivity.setConnected(false));
    await pressByRole('button', 'Settings');
    await pressByRole('radio', 'Українська');
    await restartApp(platform);
    expect(screen.getByText('Огляд')).toBeOnTheScreen();
  });
});
