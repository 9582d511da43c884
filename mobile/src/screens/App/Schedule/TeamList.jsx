import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '#components/molecules/CardSegment.jsx';
import { spacing } from '#themes/layout.js';
import { DayAgenda } from './DayAgenda.jsx';
import { TechnicianRow } from './TechnicianRow.jsx';

/** One collapsed row per technician. An expanded row becomes a card of its own, with the day's visits. */
export function TeamList({ days, date, actions }) {
  const [isExpandedById, setIsExpandedById] = useState({});
  const isExpanded = (day) => isExpandedById[day.technician.id] ?? days.length === 1;
  const isSameCard = (day, neighbor) => Boolean(neighbor) && !isExpanded(day) && !isExpanded(neighbor);

  return (
    <View>
      {days.map((day, index) => {
        const isLast = !isSameCard(day, days[index + 1]);
        return (
          <CardSegment
            key={day.technician.id}
            isFirst={!isSameCard(day, days[index - 1])}
            isLast={isLast}
            style={isLast && styles.lastRow}
          >
            <TechnicianRow
              day={day}
              aria-expanded={isExpanded(day)}
              onPress={() => setIsExpandedById({ ...isExpandedById, [day.technician.id]: !isExpanded(day) })}
            />
            {isExpanded(day) && <DayAgenda day={day} date={date} actions={actions} />}
          </CardSegment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ lastRow: { marginBottom: spacing.md } });
