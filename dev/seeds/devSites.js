/** The seeded sites: Site fields, role by test login, and the options of the site's simulator. */
export const DEV_SITES = {
  home: {
    fields: {
      name: 'Home',
      capacityKWh: 10,
      maxPowerKW: 5,
      gridImportLimitKW: 16,
      priceZone: 'dayAhead',
    },
    roles: { owner: 'owner', operator: 'operator', viewer: 'viewer' },
    simulator: { driver: 'deye-three-phase', state: { socPct: 64, loadScale: 1 } },
  },
  bakery: {
    fields: {
      name: 'Bakery',
      capacityKWh: 30,
      maxPowerKW: 12,
      gridImportLimitKW: 40,
      priceZone: 'twoZone',
    },
    roles: { operator: 'operator' },
    simulator: { driver: 'victron-gx', state: { socPct: 82, loadScale: 4, phaseCount: 3 } },
  },
  clinic: {
    fields: {
      name: 'Dental clinic',
      capacityKWh: 15,
      maxPowerKW: 8,
      gridImportLimitKW: 22,
      priceZone: 'fixed',
    },
    roles: { operator: 'operator' },
    simulator: {
      driver: 'deye-single-phase',
      transport: 'rtu-over-tcp',
      state: { socPct: 46, loadScale: 2 },
    },
  },
};
