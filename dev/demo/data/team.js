import { DEMO_LOGINS } from '../demoLogins.js';

export const COMPANY = {
  name: 'Northside Refrigeration',
  addressText: '1820 Foundry Road, Portland, OR 97217',
  phone: '(503) 555-0100',
  defaultRate: 125,
};

export const WAREHOUSES = {
  main: { name: 'Main warehouse', kind: 'site', address: COMPANY.addressText },
  eastside: { name: 'Eastside storage', kind: 'site', address: '960 Quarry Lane, Portland' },
  truck1: { name: 'Truck 1', kind: 'truck' },
  truck2: { name: 'Truck 2', kind: 'truck' },
  truck3: { name: 'Truck 3', kind: 'truck' },
  truck4: { name: 'Truck 4', kind: 'truck' },
  brandtVan: { name: 'Brandt Mechanical van', kind: 'truck' },
};

export const USERS = {
  ines: { name: 'Ines Park', email: DEMO_LOGINS.admin, role: 'admin', defaultWarehouseId: 'main' },
  ruth: { name: 'Ruth Okafor', email: DEMO_LOGINS.dispatcher, role: 'dispatcher', defaultWarehouseId: 'main' },
  marco: { name: 'Marco Ortiz', email: DEMO_LOGINS.technician, role: 'technician', defaultWarehouseId: 'truck2' },
  priya: { name: 'Priya Nair', email: 'priya@example.com', role: 'technician', defaultWarehouseId: 'truck1' },
  sam: { name: 'Sam Becker', email: 'sam@example.com', role: 'technician', defaultWarehouseId: 'truck3' },
  lena: { name: 'Lena Torres', email: 'lena@example.com', role: 'technician', defaultWarehouseId: 'truck4' },
  omar: { name: 'Omar Khalil', email: 'omar@example.com', role: 'technician', defaultWarehouseId: 'main' },
  jo: { name: 'Jo Walsh', email: 'jo@example.com', role: 'technician', defaultWarehouseId: 'eastside' },
  theo: {
    name: 'Theo Brandt',
    email: DEMO_LOGINS.subcontractor,
    role: 'subcontractor',
    defaultWarehouseId: 'brandtVan',
  },
  dana: { name: 'Dana Whitlock', email: DEMO_LOGINS.portal, role: 'portal', customerId: 'harbor' },
  victor: { name: 'Victor Hale', email: 'victor@example.com', role: 'portal', customerId: 'corvid' },
};
