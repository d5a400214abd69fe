const SHEET_STYLE = `
  body { background: #dce1f2; display: flex; gap: 20px; margin: 0; padding: 20px; width: max-content; }
  figure { margin: 0; width: min-content; }
  figcaption { color: #3b4570; font: 600 14px sans-serif; height: 26px; margin-left: 8px; }
  div { position: relative; }
  img { border-radius: 32px; display: block; }
  hr { border: solid #3b4570; border-width: 0 8px; height: 2px; inset-inline: -8px; margin: 0; position: absolute; }`;

/**
 * Lays `captures` out side by side on `page`, under their names, and returns the PNG. Marks beside
 * each capture show the height of the phone's screen.
 */
export async function composeSheet(page, captures) {
  const figures = captures.map(
    ({ name, width, screenHeight, image }) => `
      <figure>
        <figcaption>${name}</figcaption>
        <div>
          <img width="${width}" src="data:image/png;base64,${image.toString('base64')}">
          <hr style="top: ${screenHeight}px">
        </div>
      </figure>`,
  );
  await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
  return page.locator('body').screenshot();
}
