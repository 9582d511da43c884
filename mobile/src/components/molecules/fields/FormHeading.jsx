import { StyleSheet } from 'react-native';
import { spacing } from '#themes/layout.js';
import { AppText } from '../../atoms/AppText.jsx';

/** Starts a group of related fields in a long form. */
export function FormHeading({ title }) {
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginBottom: -spacing.xs } });
