import { once } from 'node:events';
import { createServer } from 'node:http';
import { listFakePrices } from './fakePrices.js';

const PATH_PATTERN = /^\/index\.php\/PXS\/get_pxs_hdata\/(\d\d)\.(\d\d)\.(\d{4})\/DAM\/2$/;

function sendPrices(request, response) {
  const [, day, month, year] = PATH_PATTERN.exec(request.url) ?? [];
  if (!year) {
    response.writeHead(404).end();
    return;
  }
  const pricesData = listFakePrices(`${year}-${month}-${day}`).map(price => price.priceUahPerMWh);
  const labels = pricesData.map((_price, index) => index + 1);
  response
    .writeHead(200, { 'Content-Type': 'text/html; charset=windows-1251', Connection: 'close' })
    .end(JSON.stringify({ labels, pricesData }));
}

/**
 * Serves day-ahead prices in the Market Operator's format on the loopback interface. `env` holds
 * the backend setting that points at it.
 */
export async function startFakePriceSource() {
  const server = createServer(sendPrices).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    env: { PRICE_SOURCE_URL: `http://127.0.0.1:${server.address().port}` },
    close: () => once(server.close(), 'close'),
  };
}
