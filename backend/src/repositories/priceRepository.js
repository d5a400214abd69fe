export async function listDayAheadPrices(db, { startMs, endMs }) {
  const { rows } = await db.query(
    `SELECT starts_at AS start, price_uah_per_mwh AS "priceUahPerMWh"
     FROM day_ahead_prices WHERE starts_at >= $1 AND starts_at < $2 ORDER BY starts_at`,
    [new Date(startMs), new Date(endMs)],
  );
  return rows;
}

export async function insertDayAheadPrices(db, prices) {
  await db.query(
    `INSERT INTO day_ahead_prices (starts_at, price_uah_per_mwh)
     SELECT * FROM unnest($1::timestamptz[], $2::numeric[]) ON CONFLICT DO NOTHING`,
    [prices.map(price => price.start), prices.map(price => price.priceUahPerMWh)],
  );
}

/** Returns the household rates in UAH/kWh, keyed by zone and then by band. */
export async function getTariffRates(db) {
  const { rows } = await db.query(
    `SELECT zone, json_object_agg(band, rate_uah_per_kwh ORDER BY band) AS rates
     FROM tariff_rates GROUP BY zone ORDER BY zone`,
  );
  return Object.fromEntries(rows.map(({ zone, rates }) => [zone, rates]));
}

export async function updateTariffRate(db, { zone, band, rateUahPerKWh }) {
  await db.query('UPDATE tariff_rates SET rate_uah_per_kwh = $3 WHERE zone = $1 AND band = $2', [
    zone,
    band,
    rateUahPerKWh,
  ]);
}
