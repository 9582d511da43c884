const DEFAULT_LEAD_DAYS = 30;

/** Whether `event` is an end date, which a rule announces `leadDays` ahead. */
export function isExpiryEvent(event) {
  return ['warranty_ending', 'contract_ending'].includes(event);
}

/** Returns the form values for a newly chosen `event`. */
export function getValuesForEvent(event, currentLeadDays) {
  return { event, leadDays: isExpiryEvent(event) ? currentLeadDays || DEFAULT_LEAD_DAYS : 0 };
}
