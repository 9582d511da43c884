import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '#components/atoms/Icon.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useStyles } from '#hooks/useTheme.js';
import { DEFAULT_COLORS, normalizeColorText } from '#repositories/settings/brandColors.js';
import { radius, spacing } from '#themes/layout.js';
import { ColorPickerSheet } from './ColorPickerSheet.jsx';

/** The color `fieldName` of `brandColors`, picked or typed as a hex code. An empty field means the default color. */
export function ColorField({ fieldName, brandColors, value, onChange, ...frameProps }) {
  const { t } = useTranslation('settings');
  const styles = useStyles(buildStyles);
  const showOverlay = useOverlay();

  async function handlePick() {
    const color = await showOverlay(ColorPickerSheet, { fieldName, brandColors });
    if (color !== undefined) onChange(color);
  }

  return (
    <FieldFrame {...frameProps}>
      <Row>
        <Touchable aria-label={t(`branding.pick.${fieldName}`)} onPress={handlePick} style={styles.button}>
          <View style={[styles.swatch, { backgroundColor: brandColors[fieldName] ?? DEFAULT_COLORS[fieldName] }]} />
          <Icon name="palette-outline" />
        </Touchable>
        <TextField
          kind="code"
          aria-label={frameProps.label}
          placeholder={DEFAULT_COLORS[fieldName]}
          value={value}
          onChange={(text) => onChange(normalizeColorText(text))}
          style={styles.input}
        />
      </Row>
    </FieldFrame>
  );
}

const buildStyles = (colors) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  swatch: { flex: 1, alignSelf: 'stretch', borderRadius: spacing.xs },
  input: { flex: 1 },
});
