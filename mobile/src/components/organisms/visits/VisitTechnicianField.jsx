import { isAssignable } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { useNow } from '#hooks/useNow.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useVisits } from '#hooks/workOrders/useSchedule.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { buildTechnicianDay } from '#repositories/schedule/schedule.js';
import { getSearchText } from '#repositories/search.js';
import { sortFieldStaffFirst } from '#repositories/users.js';
import { PickerField } from '../../molecules/fields/PickerField.jsx';
import { PickerSheet } from '../PickerSheet.jsx';

/** Picks who goes, and says when each one is free on `date`, apart from the visit `visitId` itself. */
export function VisitTechnicianField({ visitId, date, value, onChange, ...fieldProps }) {
  const { t } = useTranslation('terms');
  const { formatAvailability } = useScheduleFormatters();
  const showOverlay = useOverlay();
  const users = useRows('user');
  const technician = useRow('user', value);
  const schedule = { visits: useVisits().filter(({ id }) => id !== visitId), date, now: useNow() };
  const describeAvailability = (user) => formatAvailability(buildTechnicianDay(user, schedule));

  async function handlePress() {
    const options = sortFieldStaffFirst(users.filter(isAssignable)).map((user) => ({
      value: user.id,
      title: user.name,
      subtitle: joinDetails(describeAvailability(user), user.role !== 'technician' && t(`value.${user.role}`)),
      searchText: getSearchText('user', user),
    }));
    const id = await showOverlay(PickerSheet, {
      title: fieldProps.label,
      options,
      selectedValue: value,
      hasAvatars: true,
    });
    if (id) onChange(id);
  }

  return (
    <PickerField
      text={technician?.name}
      hint={technician && describeAvailability(technician)}
      onPress={handlePress}
      {...fieldProps}
    />
  );
}
