import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Avatar } from '#components/atoms/Avatar.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { AvailabilityLabel } from './AvailabilityLabel.jsx';

const MIN_WIDTH_FOR_INLINE_BAR = 360;

/** A technician's name, load and free time. Other props go to RowFrame. */
export function TechnicianRow({ day, ...frameProps }) {
  const { width, fontScale } = useWindowDimensions();
  const isBarInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_BAR;
  const { name } = day.technician;
  const bar = <ProgressBar segments={[{ fraction: day.bookedFraction }]} style={styles.bar} />;

  return (
    <RowFrame leading={<Avatar name={name} />} trailing={null} {...frameProps}>
      <Row>
        <Column flex={1} gap="xs">
          <AppText weight="medium" numberOfLines={2}>
            {name}
          </AppText>
          {!isBarInline && bar}
        </Column>
        {isBarInline && bar}
        <View style={styles.availability}>
          <AvailabilityLabel day={day} align="right" />
        </View>
      </Row>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ bar: { width: 48 }, availability: { width: 116, alignItems: 'flex-end' } });
