export const ARTICLES = {
  warmWalkIn: {
    title: 'Diagnosing a warm walk-in cooler',
    audience: 'subcontractors',
    tags: ['refrigeration', 'troubleshooting'],
    body: `Rule out airflow before you connect gauges.

1. Check that every evaporator fan turns and that the coil is free of ice.
2. Shine a light through the condenser coil. Clean it if you cannot see the light.
3. Close the door on a sheet of paper. If it slides out, the gasket leaks.
4. Force a defrost and confirm that the heaters draw current.
5. Only then measure superheat. Aim for 8 to 10°F at the evaporator.`,
  },
  errorCodes: {
    title: 'Koldline controller error codes',
    audience: 'subcontractors',
    tags: ['Koldline', 'controls'],
    body: `E1: room probe open or shorted.
E2: coil probe open or shorted. Defrost then ends on time only.
HA: above the alarm limit for 30 minutes.
dA: door open for more than 10 minutes.

Hold SET for five seconds to clear an alarm.`,
  },
  afterHours: {
    title: 'Taking an after-hours call',
    tags: ['office', 'on call'],
    body: `Call back within 15 minutes. Go out the same night when food, medicine or a server room is at risk.

Tick "After-hours call" on the work order and add the call-out fee as an extra charge.`,
  },
  beforeYouCall: {
    title: 'Cooler running warm? Three things to check first',
    audience: 'everyone',
    tags: ['refrigeration'],
    body: `1. Is the door fully closed?
2. Are boxes stacked in front of the fans? Leave two feet clear.
3. Does the display show dEF? A defrost is normal and ends within 30 minutes.

If it still reads above 41°F after an hour, move the product and send us a request.`,
  },
};
