import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useState } from 'react';
import { useToday } from '#hooks/useNow.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { OwnSchedule } from './OwnSchedule.jsx';
import { TeamSchedule } from './TeamSchedule.jsx';

export function ScheduleScreen() {
  const { role } = useCurrentUser();
  const today = useToday();
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const dateProps = {
    date: chosenDate ?? today,
    today,
    onChange: (date) => setChosenDate(date === today ? null : date),
  };

  return isOffice(role) ? <TeamSchedule dateProps={dateProps} /> : <OwnSchedule dateProps={dateProps} />;
}
