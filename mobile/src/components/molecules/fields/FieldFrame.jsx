import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/AppText.jsx';

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error || hint) && (
        <AppText variant="small" color={error ? 'error' : 'textSecondary'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
