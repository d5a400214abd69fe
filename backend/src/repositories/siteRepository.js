import { DEFAULT_TEMPERATURE_THRESHOLDS } from '@komora/domain/temperature';

const SITE_COLUMNS = `
  sites.id, name, capacity_kwh AS "capacityKWh", max_power_kw AS "maxPowerKW", timezone,
  region_id AS "regionId", outage_group AS "outageGroup",
  charge_before_outages AS "chargeBeforeOutages", price_zone AS "priceZone",
  auto_accept_plan AS "autoAcceptPlan", export_allowed AS "exportAllowed",
  grid_import_limit_kw AS "gridImportLimitKW", chemistry,
  temperature_threshold_overrides AS "thresholdOverrides"`;

const COLUMN_BY_FIELD = {
  name: 'name',
  capacityKWh: 'capacity_kwh',
  maxPowerKW: 'max_power_kw',
  timezone: 'timezone',
  regionId: 'region_id',
  outageGroup: 'outage_group',
  chargeBeforeOutages: 'charge_before_outages',
  priceZone: 'price_zone',
  autoAcceptPlan: 'auto_accept_plan',
  exportAllowed: 'export_allowed',
  gridImportLimitKW: 'grid_import_limit_kw',
  chemistry: 'chemistry',
  temperatureThresholdOverrides: 'temperature_threshold_overrides',
};

function toSite({ thresholdOverrides, ...site }) {
  const defaults = DEFAULT_TEMPERATURE_THRESHOLDS[site.chemistry];
  return { ...site, temperatureThresholds: { ...defaults, ...thresholdOverrides } };
}

/** Maps the defined `fields` to SQL lists of columns and placeholders, and their values. */
function toColumnList(fields) {
  const fieldNames = Object.keys(COLUMN_BY_FIELD).filter(name => fields[name] !== undefined);
  return {
    columns: fieldNames.map(name => COLUMN_BY_FIELD[name]).join(', '),
    placeholders: fieldNames.map((_name, index) => `$${index + 1}`).join(', '),
    values: fieldNames.map(name => fields[name]),
  };
}

export async function insertSite(db, fields) {
  const { columns, placeholders, values } = toColumnList(fields);
  const { rows } = await db.query(
    `INSERT INTO sites (${columns}) VALUES (${placeholders}) RETURNING ${SITE_COLUMNS}`,
    values,
  );
  return toSite(rows[0]);
}

/** Sets the defined fields of `changes`, at least one, and returns the site or null. */
export async function updateSite(db, { siteId, changes }) {
  const { columns, placeholders, values } = toColumnList(changes);
  const { rows } = await db.query(
    `UPDATE sites SET (${columns}) = ROW(${placeholders})
     WHERE id = $${values.length + 1} RETURNING ${SITE_COLUMNS}`,
    [...values, siteId],
  );
  return rows.map(toSite)[0] ?? null;
}

/** Returns the API's Site without the caller's `role`, or null. */
export async function findSite(db, { siteId }) {
  const { rows } = await db.query(`SELECT ${SITE_COLUMNS} FROM sites WHERE id = $1`, [siteId]);
  return rows.map(toSite)[0] ?? null;
}

/** Serializes the transactions that change one site. */
export async function lockSite(db, { siteId }) {
  await db.query('SELECT FROM sites WHERE id = $1 FOR NO KEY UPDATE', [siteId]);
}

export async function listSites(db) {
  const { rows } = await db.query(`SELECT ${SITE_COLUMNS} FROM sites ORDER BY name, id`);
  return rows.map(toSite);
}

export async function listUserSites(db, { userId }) {
  const { rows } = await db.query(
    `SELECT ${SITE_COLUMNS}, role
     FROM sites JOIN site_members ON site_id = sites.id
     WHERE user_id = $1 ORDER BY name, id`,
    [userId],
  );
  return rows.map(toSite);
}
