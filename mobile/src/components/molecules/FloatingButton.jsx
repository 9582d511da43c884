import { StyleSheet } from 'react-native';
import { spacing } from '#themes/layout.js';
import { ActionButton } from '../atoms/ActionButton.jsx';

export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  return <ActionButton icon={icon} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: 16,
    boxShadow: '0 4px 12px rgba(17, 24, 39, 0.25)',
  },
});
