import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { Row } from '../../atoms/Row.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';

/** These become part of the photo, so they are the same in every theme. */
export const PEN_COLORS = { red: '#FF3B30', yellow: '#FFD60A', green: '#30D158', white: '#FFFFFF', black: '#000000' };

export function PenPalette({ value, onChange }) {
  const { t } = useTranslation('attachments');
  const styles = useStyles(buildStyles);
  return (
    <Row role="radiogroup" style={styles.palette}>
      {Object.entries(PEN_COLORS).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`drawing.color.${name}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.option, color === value && styles.selectedOption]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </Touchable>
      ))}
    </Row>
  );
}

const buildStyles = (colors) => ({
  palette: { justifyContent: 'center', paddingVertical: spacing.sm, backgroundColor: colors.surface },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
  selectedOption: { borderColor: colors.primary },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.outline, borderRadius: radius.pill },
});
