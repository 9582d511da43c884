import { LIGHT_COLORS } from '@wrenchbook/domain/branding/colorTokens.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { LinkButton } from '#components/atoms/LinkButton.jsx';
import { FieldFrame } from '#components/molecules/fields/FieldFrame.jsx';
import { StrokeCanvas } from '#components/organisms/drawing/StrokeCanvas.jsx';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';

// A signature is printed on white, so the pad keeps the light colors in the dark theme too.
const PEN = { color: LIGHT_COLORS.text, width: 2.5 };

export function SignaturePad({ strokes, error, onStroke, onClear }) {
  const { t } = useTranslation('signature');
  const styles = useStyles(buildStyles);
  return (
    <FieldFrame error={error}>
      <View style={[styles.pad, error && styles.invalid]}>
        <View style={styles.baseline}>
          <AppText variant="small" color={LIGHT_COLORS.textSecondary}>
            {t('padHint')}
          </AppText>
        </View>
        <StrokeCanvas label={t('pad')} strokes={strokes} pen={PEN} onStroke={onStroke} />
        {strokes.length > 0 && (
          <View style={styles.clearButton}>
            <LinkButton label={t('clear')} color={LIGHT_COLORS.primary} onPress={onClear} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const buildStyles = (colors) => ({
  pad: {
    height: 232,
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
  invalid: { borderStyle: 'solid', borderWidth: 2, borderColor: colors.tones.error.text },
  baseline: { margin: spacing.lg, paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: LIGHT_COLORS.outline },
  // On Android, a touch on a view without a background would reach the pad's gesture below it.
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: `${LIGHT_COLORS.surface}99`,
  },
});
