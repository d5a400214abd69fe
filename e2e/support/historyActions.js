const POLL_INTERVAL_MS = 10_000;

export async function openTemperature(app, scenarioId, scenarioBody) {
  await app.waitForText(app.t('temperature.status.normal'));
  if (scenarioId) {
    await app.runScenario(scenarioId, scenarioBody);
    await app.advanceClock(POLL_INTERVAL_MS);
  }
  await app.pressButton(app.t('temperature.battery'));
}

export function openHistory(app) {
  return app.pressButton(app.t('history.title'));
}

export function selectRange(app, range) {
  return app.getByRole('radio', app.t(`history.ranges.${range}`), { exact: true }).click();
}

/** Taps the chart whose label has the text of `labelKey`, at `widthShare` of its width. */
export async function tapChart(app, labelKey, widthShare) {
  const chart = app.getByRole('slider', app.t(labelKey));
  await chart.locator('svg').waitFor();
  const { width, height } = await chart.boundingBox();
  await chart.click({ position: { x: widthShare * width, y: height / 2 } });
}
