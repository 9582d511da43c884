import { filterEquipment } from './equipmentList.js';

const TODAY = '2027-01-11';
const EQUIPMENT = [
  { id: 'archived', ownership: 'sold', warrantyEnd: '2027-01-20', archivedAt: '2027-01-01T00:00:00.000Z' },
  { id: 'endsIn60Days', ownership: 'rented', warrantyEnd: '2026-01-01', contractEnd: '2027-03-12' },
  { id: 'endsIn61Days', ownership: 'sold', warrantyEnd: '2027-03-13', contractEnd: null },
  { id: 'endsToday', ownership: 'sold', warrantyEnd: TODAY, contractEnd: null },
  { id: 'ended', ownership: 'owned', warrantyEnd: '2027-01-10', contractEnd: null },
];

const listIds = (filter) => filterEquipment(EQUIPMENT, filter, TODAY).map(({ id }) => id);

test('coverage that ends within 60 days is listed, the first to end first', () => {
  expect(listIds({ view: 'endingSoon' })).toEqual(['endsToday', 'endsIn60Days']);
});

test('the ownership filter leaves archived equipment out', () => {
  expect(listIds({ view: 'active', ownership: 'sold' })).toEqual(['endsIn61Days', 'endsToday']);
});

test('archived equipment comes last among all equipment', () => {
  expect(listIds({ view: 'all', ownership: 'sold' })).toEqual(['endsIn61Days', 'endsToday', 'archived']);
});
