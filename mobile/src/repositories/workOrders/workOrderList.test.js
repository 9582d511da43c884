import { findNextVisit } from './workOrderList.js';

const VISITS = [
  { technicianId: 'marco', startsAt: '2027-01-15T12:00:00.000Z', endsAt: '2027-01-15T13:00:00.000Z' },
  { technicianId: 'lena', startsAt: '2027-01-13T12:00:00.000Z', endsAt: '2027-01-13T13:00:00.000Z' },
];

test.each([
  ['their own visit', 'marco', 'marco'],
  ['the earliest visit when they have none', 'ruth', 'lena'],
])('a user gets %s', (title, userId, expectedTechnicianId) => {
  expect(findNextVisit(VISITS, '2027-01-11', userId).technicianId).toBe(expectedTechnicianId);
});
