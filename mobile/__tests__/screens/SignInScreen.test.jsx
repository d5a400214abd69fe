import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { replyWithError, withholdReply } from '../support/createMockServer';
import { flushUpdates, pressByRole, renderApp } from '../support/renderApp';

const LOGIN_ROUTE = 'POST /auth/login';

let platform, server;

beforeEach(async () => {
  ({ platform, server } = await renderApp({ signedIn: false }));
});

async function submitCredentials(login = 'owner', password = 'password') {
  fireEvent.changeText(screen.getByLabelText('Email or login'), login);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressByRole('button', 'Sign in');
}

describe('Sign-in', () => {
  it('leads to the Dashboard', async () => {
    await submitCredentials();
    await flushUpdates();

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('trims the login but not the password', async () => {
    await submitCredentials(' Owner@Example.com ', ' secret ');

    expect(server.listRequests(LOGIN_ROUTE)[0].body).toEqual({
      login: 'Owner@Example.com',
      password: ' secret ',
      deviceName: 'Test phone',
    });
  });

  it('announces a field error to screen readers', async () => {
    await submitCredentials('owner', '');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Enter your password',
    );
  });

  it('asks for a login that is only spaces', async () => {
    await submitCredentials('  ');

    expect(screen.getByText('Enter your email or login')).toBeOnTheScreen();
  });

  it.each([
    ['Wrong login or password', replyWithError(401, 'INVALID_CREDENTIALS')],
    ['Try again in 2 min.', replyWithError(429, 'RATE_LIMITED', { retryAfterSeconds: 61 })],
    ['Server unreachable', replyWithError(503)],
    ['That didn’t work', replyWithError(500)],
  ])('explains a refusal as "%s"', async (expectedText, reply) => {
    server.routes[LOGIN_ROUTE] = reply;

    await submitCredentials();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the typed password after a refusal', async () => {
    server.routes[LOGIN_ROUTE] = replyWithError(503);

    await submitCredentials();

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('password');
  });

  it('explains a pin mismatch', async () => {
    platform.tlsPinning.setMismatch(true);

    await submitCredentials();

    expect(screen.getByText('Unsafe connection')).toBeOnTheScreen();
  });

  it('says when the phone is offline', () => {
    act(() => platform.connectivity.setConnected(false));

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('ignores the return key while a request is pending', async () => {
    server.routes[LOGIN_ROUTE] = withholdReply;
    await submitCredentials();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await flushUpdates();

    expect(server.listRequests(LOGIN_ROUTE)).toHaveLength(1);
  });

  it('switches the language', async () => {
    await pressByRole('button', 'Українська');

    expect(screen.getByRole('button', { name: 'Увійти' })).toBeOnTheScreen();
  });
});
