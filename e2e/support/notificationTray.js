import { waitUntil } from '@komora/backend/__tests__/support/concurrency.js';

/** Waits for the app's long poll. An alarm raised before registration is listed but not pushed. */
export function waitForPushRegistration({ page }) {
  return waitUntil(async () => {
    const requests = await page.requests();
    return requests.some(request => request.url().includes('/me/notifications'));
  });
}

/** Waits until the phone's tray shows a notification whose title matches, and returns it. */
export function waitForNotification(app, titlePattern) {
  return waitUntil(async () => {
    const notifications = await app.callFake('localNotifications', 'listDisplayed');
    return notifications.find(({ title }) => titlePattern.test(title));
  });
}

export async function openNotification(app, titlePattern) {
  const { id } = await waitForNotification(app, titlePattern);
  await app.callFake('localNotifications', 'tapNotification', id);
}
