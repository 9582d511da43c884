export function describeAge(t, { minAgeDays, maxAgeDays }) {
  if (maxAgeDays === undefined) return t('office:reports.ageOver', { days: minAgeDays - 1 });
  return t('office:reports.ageRange', { min: minAgeDays, max: maxAgeDays });
}
