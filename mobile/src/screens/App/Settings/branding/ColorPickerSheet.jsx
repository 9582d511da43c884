import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { DEFAULT_COLORS } from '#repositories/settings/brandColors.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { BrandingPreview } from './BrandingPreview.jsx';

/** Picks the color `fieldName` of `brandColors`. Closes with `#RRGGBB`, or with null for the default color. */
export function ColorPickerSheet({ fieldName, brandColors, onClose }) {
  const { t } = useTranslation('settings');
  const [color, setColor] = useState(brandColors[fieldName]);

  return (
    <Sheet
      title={t(`terms:field.${fieldName}`)}
      primaryAction={{ label: t('common:done'), onPress: () => onClose(color) }}
      secondaryAction={{ label: t('branding.reset'), onPress: () => onClose(null) }}
      canSwipeDown={false}
      onDismiss={onClose}
    >
      <BrandingPreview {...brandColors} {...{ [fieldName]: color }} />
      <ColorPicker
        value={brandColors[fieldName] ?? DEFAULT_COLORS[fieldName]}
        onChangeJS={({ hex }) => setColor(hex.toUpperCase())}
        colorAnnouncementFormat="hex"
        boundedThumb
        style={styles.picker}
      >
        <Panel1
          accessibilityLabel={t('branding.shade')}
          accessibilityHint={t('branding.shadeHint')}
          style={styles.panel}
        />
        <HueSlider accessibilityLabel={t('branding.hue')} sliderThickness={sizes.touchTarget} style={styles.slider} />
      </ColorPicker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
  panel: { height: 168, borderRadius: radius.card },
  slider: { borderRadius: radius.card },
});
