import { USERS } from './team.js';

const LOCATIONS = {
  pier: { address: '210 Pier Street, Portland', latitude: 45.5289, longitude: -122.6712 },
  orchard: { address: '3405 Orchard Blvd, Portland', latitude: 45.5121, longitude: -122.6293 },
  depot: { address: '5 Depot Way, Portland', latitude: 45.5672, longitude: -122.7104 },
  linden: { address: '1400 Linden Road, Portland', latitude: 45.4986, longitude: -122.6851 },
  court: { address: '88 Court Ave, Portland', latitude: 45.5163, longitude: -122.6778 },
  mill: { address: '47 Mill Street, Portland', latitude: 45.5354, longitude: -122.6987 },
  summit: { address: '600 Summit Drive, Portland', latitude: 45.5204, longitude: -122.7061 },
  schoolhouse: { address: '12 Schoolhouse Lane, Beaverton', latitude: 45.4871, longitude: -122.8037 },
};

export const CUSTOMERS = {
  harbor: {
    name: 'Harbor Market',
    ...LOCATIONS.pier,
    phone: '(503) 555-0142',
    email: 'office@harbor-market.example',
    defaultRate: 115,
    notes: 'Deliveries block the rear lot until 8 AM.',
    customFields: { payment_terms: 'Net 30' },
  },
  corvid: {
    name: 'Corvid Freight',
    ...LOCATIONS.depot,
    phone: '(503) 555-0177',
    notes: 'High-visibility vest required. Sign in at the gatehouse.',
    customFields: { payment_terms: 'Net 45' },
  },
  linden: { name: 'Linden Clinic', ...LOCATIONS.linden, phone: '(503) 555-0119', defaultRate: 135 },
  alder: { name: 'Alder Legal', ...LOCATIONS.court, phone: '(503) 555-0163' },
  helene: { name: 'Café Hélène', ...LOCATIONS.mill, phone: '(503) 555-0128', defaultRate: 110 },
  summit: { name: 'Summit House Hotel', ...LOCATIONS.summit, phone: '(503) 555-0185', defaultRate: 120 },
  fernwood: { name: 'Fernwood School', ...LOCATIONS.schoolhouse, phone: '(503) 555-0134', defaultRate: 105 },
};

export const BRANCHES = {
  pier: { customerId: 'harbor', name: 'Pier St', ...LOCATIONS.pier },
  orchard: { customerId: 'harbor', name: 'Orchard Blvd', ...LOCATIONS.orchard },
  depot: { customerId: 'corvid', name: 'North depot', ...LOCATIONS.depot },
  lindenMain: { customerId: 'linden', name: 'Main building', ...LOCATIONS.linden },
};

function definePrimaryContact(customerId, name, email, phone) {
  return { customerId, name, email, phone, isPrimary: true };
}

export const CONTACTS = {
  dana: {
    ...definePrimaryContact('harbor', USERS.dana.name, USERS.dana.email, '(503) 555-0143'),
    branchId: 'pier',
    portalUserId: 'dana',
  },
  luis: { customerId: 'harbor', branchId: 'orchard', name: 'Luis Ferrer', phone: '(503) 555-0148' },
  victor: {
    ...definePrimaryContact('corvid', USERS.victor.name, USERS.victor.email, '(503) 555-0178'),
    portalUserId: 'victor',
  },
  grace: definePrimaryContact('linden', 'Grace Amari', 'grace@linden-clinic.example', '(503) 555-0120'),
  tom: definePrimaryContact('alder', 'Tom Reyes', 'tom@alder-legal.example', '(503) 555-0164'),
  helene: definePrimaryContact('helene', 'Hélène Marchand', 'helene@cafe-helene.example', '(503) 555-0129'),
  nadia: definePrimaryContact('summit', 'Nadia Brooks', 'nadia@summit-house.example', '(503) 555-0186'),
  walter: definePrimaryContact('fernwood', 'Walter Kim', 'walter@fernwood.example', '(503) 555-0135'),
};

export const LABOR_RATES = {
  harborMaintenance: { customerId: 'harbor', workType: 'maintenance', hourlyRate: 95 },
  harborSupport: { customerId: 'harbor', workType: 'support', hourlyRate: 80 },
  lindenMaintenance: { customerId: 'linden', workType: 'maintenance', hourlyRate: 110 },
  corvidRepair: { customerId: 'corvid', workType: 'repair', hourlyRate: 140 },
};

export function buildHoursBanks({ getDate }) {
  return {
    harbor: { customerId: 'harbor', purchasedHours: 30, expiresOn: getDate(170) },
    alder: { customerId: 'alder', purchasedHours: 20, expiresOn: getDate(45) },
  };
}
