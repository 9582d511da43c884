import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { DayAgenda } from './DayAgenda.jsx';
import { TechnicianRow } from './TechnicianRow.jsx';

/** One collapsed row per technician. An expanded row becomes a card of its own, with the day's visits. */
export function TeamList({ days, date, actions }) {
  const styles = useStyles(buildStyles);
  const [isExpandedById, setIsExpandedById] = useState({});
  const isExpanded = (day) => isExpandedById[day.technician.id] ?? days.length === 1;
  const isSameCard = (day, neighbor) => Boolean(neighbor) && !isExpanded(day) && !isExpanded(neighbor);

  return (
    <View>
      {days.map((day, index) => {
        const continuesCard = isSameCard(day, days[index - 1]);
        return (
          <View
            key={day.technician.id}
            style={[
              styles.row,
              !continuesCard && styles.cardTop,
              !isSameCard(day, days[index + 1]) && styles.cardBottom,
            ]}
          >
            {continuesCard && <Divider bold />}
            <TechnicianRow
              day={day}
              aria-expanded={isExpanded(day)}
              onPress={() => setIsExpandedById({ ...isExpandedById, [day.technician.id]: !isExpanded(day) })}
            />
            {isExpanded(day) && <DayAgenda day={day} date={date} actions={actions} />}
          </View>
        );
      })}
    </View>
  );
}

const buildStyles = (colors) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  cardBottom: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
