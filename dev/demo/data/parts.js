export const SUPPLIERS = {
  cascade: {
    name: 'Cascade Supply',
    email: 'orders@cascade-supply.example',
    phone: '(503) 555-0191',
    address: '7700 Industrial Way, Portland, OR 97218',
    notes: 'Orders placed by 2 PM arrive the next morning.',
  },
  rainier: { name: 'Rainier HVAC Wholesale', email: 'sales@rainier-hvac.example', phone: '(360) 555-0152' },
  clearAir: { name: 'Clear Air Filters', email: 'hello@clear-air.example', phone: '(971) 555-0108' },
};

/** Columns: SKU, name, unit, cost, price, minimum quantity, supplier, the supplier's number. */
export const PARTS = {
  fanMotor: ['MTR-115', 'Evaporator fan motor', 'each', 88, 142, 5, 'cascade', 'EM-9721'],
  filterDrier: ['DRY-038', 'Filter drier 3/8', 'each', 9.8, 18.5, 10, 'cascade', 'C-083S'],
  capacitor: ['CAP-035', 'Run capacitor 35 µF', 'each', 11.25, 24, 12, 'cascade', 'RC-3544'],
  gasket: ['GSK-036', 'Door gasket 36 in', 'each', 21, 39, 4, 'cascade', 'DG-3678'],
  refrigerant: ['REF-448', 'Refrigerant R-448A', 'lb', 16.4, 32, 25, 'rainier', '448A-25'],
  contactor: ['CON-030', 'Contactor 30 A', 'each', 14.6, 31, 8, 'cascade', '91321'],
  thermostat: ['THM-200', 'Thermostat, digital', 'each', 54, 96, 4, 'cascade', 'TD-200'],
  airFilter: ['FLT-2025', 'Pleated filter 20 × 25 × 2', 'each', 5.9, 12.5, 24, 'clearAir', 'P13-20252'],
  belt: ['BLT-A42', 'V-belt A42', 'each', 7.3, 16, 6, 'rainier', 'VB-A42'],
  igniter: ['IGN-120', 'Hot surface igniter', 'each', 26, 52, 4, 'rainier', 'HS-4102'],
  condensatePump: ['PMP-020', 'Condensate pump', 'each', 61, 108, 1, 'rainier', 'CP-20UL'],
  defrostHeater: ['DEF-750', 'Defrost heater 750 W', 'each', 47, 89, 3, 'cascade', 'DH-0750'],
  expansionValve: ['TXV-015', 'Expansion valve 1.5 ton', 'each', 72, 129, 2, 'cascade', 'XV-15C'],
  coilCleaner: ['CLN-001', 'Coil cleaner', 'gal', 13.5, 26, 4, 'rainier', 'CC-4291'],
  compressor: ['CMP-300', 'Scroll compressor 3 hp', 'each', 940, 1480, 0, 'rainier', 'SC-21KE'],
};

/** What each warehouse holds today, not counting the deliveries in purchaseOrders.js. */
export const STOCK = {
  main: {
    capacitor: 16,
    gasket: 5,
    refrigerant: 12,
    contactor: 1,
    airFilter: 18,
    belt: 6,
    igniter: 1,
    defrostHeater: 1,
    expansionValve: 3,
    coilCleaner: 5,
  },
  eastside: { airFilter: 12, belt: 2, coilCleaner: 2 },
  truck1: { capacitor: 4, refrigerant: 4.5, contactor: 1, thermostat: 1 },
  truck2: { fanMotor: 2, capacitor: 10, refrigerant: 1, gasket: 4, filterDrier: 6 },
  truck3: { capacitor: 2, airFilter: 8, belt: 2, igniter: 1 },
  truck4: { capacitor: 2, airFilter: 6, coilCleaner: 1 },
  brandtVan: { airFilter: 8, belt: 3 },
};
