import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { BottomInsetContext } from '#context/contexts.js';
import { spacing } from '#themes/layout.js';
import { ActionButton } from '../atoms/ActionButton.jsx';

export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  const bottom = spacing.lg + useContext(BottomInsetContext);
  return <ActionButton icon={icon} style={[styles.button, { bottom }]} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: 16,
    boxShadow: '0 4px 12px rgba(17, 24, 39, 0.25)',
  },
});
