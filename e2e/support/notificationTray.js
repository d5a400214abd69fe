/** Waits until the phone's tray shows a notification whose title matches, and returns it. */
export async function waitForNotification({ page }, titlePattern) {
  const handle = await page.waitForFunction(
    pattern =>
      window.phone.platform.localNotifications
        .listDisplayed()
        .find(({ title }) => pattern.test(title)),
    titlePattern,
  );
  return handle.jsonValue();
}

export async function openNotification(app, titlePattern) {
  const { id } = await waitForNotification(app, titlePattern);
  await app.callFake('localNotifications', 'tapNotification', id);
}
