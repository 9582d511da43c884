export function buildEquipment({ getDate }) {
  const atPier = { customerId: 'harbor', branchId: 'pier' };
  const atDepot = { customerId: 'corvid', branchId: 'depot' };
  const atClinic = { customerId: 'linden', branchId: 'lindenMain' };

  return {
    walkInCooler: {
      ...atPier,
      name: 'Dairy walk-in',
      model: 'Koldline WC-800',
      serial: 'KC-20931',
      ownership: 'sold',
      saleDate: getDate(-700),
      warrantyEnd: getDate(30),
      contractEnd: getDate(354),
      technicianId: 'marco',
      notes: 'Condensing unit is on the roof. The ladder is inside the rear door.',
      customFields: { refrigerant: 'R-448A' },
    },
    iceMachine: { ...atPier, name: 'Seafood ice machine', model: 'Frostpeak IM-500', serial: 'FP-77410' },
    displayCase: {
      customerId: 'harbor',
      branchId: 'orchard',
      name: 'Deli display case',
      model: 'Koldline DC-12',
      serial: 'KC-18266',
      warrantyEnd: getDate(-210),
    },
    bayHeater: { ...atDepot, name: 'Loading bay heater', model: 'Emberly UH-250', serial: 'EM-40582' },
    dockFreezer: { ...atDepot, name: 'Dock freezer', model: 'Koldline WF-2400', serial: 'KC-11873' },
    rooftopUnit: {
      ...atClinic,
      name: 'Rooftop unit 1',
      model: 'Aerion RT-10',
      serial: 'AE-55019',
      contractEnd: getDate(52),
      technicianId: 'marco',
      customFields: { refrigerant: 'R-410A' },
    },
    vaccineFridge: {
      ...atClinic,
      name: 'Vaccine refrigerator',
      model: 'Medicool V-23',
      serial: 'MC-90344',
      ownership: 'sold',
      saleDate: getDate(-240),
      warrantyEnd: getDate(490),
    },
    serverRoomSplit: { customerId: 'alder', name: 'Server room split', model: 'Aerion MS-24', serial: 'AE-61207' },
    pastryCase: {
      customerId: 'helene',
      name: 'Pastry case',
      model: 'Koldline DC-6',
      serial: 'KC-22048',
      ownership: 'rented',
      contractEnd: getDate(200),
    },
    chiller: { customerId: 'summit', name: 'Main chiller', model: 'Aerion CH-60', serial: 'AE-30771' },
    kitchenFreezer: { customerId: 'summit', name: 'Kitchen freezer', model: 'Koldline WF-900', serial: 'KC-15520' },
    gymAirHandler: { customerId: 'fernwood', name: 'Gym air handler', model: 'Aerion AH-40', serial: 'AE-28114' },
    recoveryMachine: { name: 'Recovery machine', model: 'Vacutec R2', serial: 'VT-00412', ownership: 'owned' },
  };
}

/** Each next due date lies beyond its lead time, so the daily job adds no work order to a fresh demo. */
export function buildSchedules({ getDate }) {
  const quarterly = { intervalValue: 3, intervalUnit: 'month', leadDays: 7 };
  return {
    walkInCooler: {
      ...quarterly,
      equipmentId: 'walkInCooler',
      startDate: getDate(-40),
      description: 'Quarterly service',
      templateId: 'coolerService',
      assigneeIds: ['marco'],
    },
    rooftopUnit: {
      ...quarterly,
      equipmentId: 'rooftopUnit',
      startDate: getDate(91),
      description: 'Quarterly rooftop unit service',
      templateId: 'rooftopService',
      assigneeIds: ['marco'],
    },
    chiller: {
      equipmentId: 'chiller',
      intervalValue: 6,
      intervalUnit: 'week',
      leadDays: 3,
      startDate: getDate(18),
      description: 'Chiller inspection',
    },
  };
}
