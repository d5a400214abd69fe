import { screen } from '@testing-library/react-native';
import { SITE_ID } from '../../support/builders';
import { withholdReply } from '../../support/createMockServer';
import { pressByRole, renderApp } from '../../support/renderApp';

describe('render error', () => {
  const renderError = new Error('Skeleton failed');
  let platform, Skeleton;

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    Skeleton = jest.fn(() => {
      throw renderError;
    });
    const routes = { [`GET /sites/${SITE_ID}/telemetry`]: withholdReply };
    ({ platform } = await renderApp({ routes, platform: { Skeleton } }));
  });

  afterEach(() => console.error.mockRestore());

  it('is reported', () => {
    expect(platform.crashReporter.errors).toContain(renderError);
  });

  it('can be recovered from without signing in again', async () => {
    Skeleton.mockReturnValue(null);

    await pressByRole('button', 'Reopen Komora');

    expect(screen.getByText('Home')).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await pressByRole('button', 'Sign out and clear saved data');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
