const SHEET_STYLE = `
  body { background: #dce1f2; display: flex; gap: 20px; margin: 0; padding: 20px; width: max-content; }
  figure { margin: 0; }
  figcaption { color: #3b4570; font: 600 14px sans-serif; margin: 0 0 10px 8px; }
  img { border-radius: 32px; display: block; }`;

/** Lays `captures` out side by side under their names, and returns the PNG. */
export async function composeSheet(browser, captures, { pixelRatio }) {
  const figures = captures.map(
    ({ name, width, image }) =>
      `<figure><figcaption>${name}</figcaption><img width="${width}" src="data:image/png;base64,${image.toString('base64')}"></figure>`,
  );
  const page = await browser.newPage({ deviceScaleFactor: pixelRatio });
  await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
  const sheet = await page.locator('body').screenshot();
  await page.close();
  return sheet;
}
