import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { sizes, spacing } from '#themes/layout.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Column } from '../../atoms/Column.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';

/** The whole row toggles the switch. */
export function SwitchField({ label, hint, error, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column flex={1}>
        <AppText weight="medium">{label}</AppText>
        {Boolean(error || hint) && (
          <AppText variant="small" color={error ? 'error' : 'textSecondary'}>
            {error || hint}
          </AppText>
        )}
      </Column>
      <View style={styles.switch} aria-hidden>
        <Switch value={Boolean(value)} disabled={disabled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  switch: { pointerEvents: 'none' },
});
