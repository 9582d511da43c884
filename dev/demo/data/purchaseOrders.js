/** `lines` and `delivery.lines` are quantities by part. `status` is what the office set; a delivery then changes it. */
export const PURCHASE_ORDERS = {
  received: {
    dayOffset: -24,
    supplierId: 'clearAir',
    lines: { airFilter: 24 },
    status: 'sent',
    delivery: { dayOffset: -20, lines: { airFilter: 24 } },
  },
  cancelled: {
    dayOffset: -15,
    supplierId: 'rainier',
    lines: { belt: 12 },
    status: 'cancelled',
    notes: 'Found a full box in Eastside storage.',
  },
  partiallyReceived: {
    dayOffset: -8,
    supplierId: 'cascade',
    lines: { filterDrier: 10, contactor: 8, thermostat: 5 },
    status: 'sent',
    delivery: { dayOffset: -5, lines: { filterDrier: 4, thermostat: 5 } },
  },
  sent: {
    dayOffset: -3,
    supplierId: 'rainier',
    lines: { condensatePump: 2, compressor: 1 },
    status: 'sent',
    notes: 'Please call before delivering the compressor.',
  },
  draft: { dayOffset: -1, supplierId: 'clearAir', lines: { airFilter: 48 } },
};
