import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { useAppTheme, useStyles } from '#hooks/useTheme.js';
import { radius, sizes, spacing } from '#themes/layout.js';
import { fontFamilies } from '#themes/typography.js';
import { Icon } from '../atoms/Icon.jsx';
import { IconButton } from '../atoms/IconButton.jsx';
import { Row } from '../atoms/Row.jsx';
import { BarcodeScanner } from '../organisms/BarcodeScanner.jsx';
import { SheetAwareInput } from './SheetAwareInput.jsx';

/** With `canScan`, a scanned barcode becomes the query. It is styled for the toolbar unless `isOnSurface`. */
export function SearchBar({ value, onChange, placeholder, canScan = false, isOnSurface = false }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const showOverlay = useOverlay();
  const textColor = isOnSurface ? colors.text : colors.onToolbar;
  const hintColor = isOnSurface ? colors.textSecondary : colors.onToolbarSecondary;

  async function handleScan() {
    const code = await showOverlay(BarcodeScanner);
    if (code) onChange(code);
  }

  return (
    <Row style={[styles.bar, isOnSurface && styles.surfaceBar]}>
      <Icon name="magnify" size={22} color={hintColor} />
      <SheetAwareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={hintColor}
        selectionColor={isOnSurface ? colors.primary : colors.toolbarAccent}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        numberOfLines={1}
        style={[styles.input, { color: textColor }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('clearSearch')} color={textColor} onPress={() => onChange('')} />
      )}
      {value === '' && canScan && (
        <IconButton icon="barcode-scan" label={t('scanner.title')} color={textColor} onPress={handleScan} />
      )}
    </Row>
  );
}

const buildStyles = (colors) => ({
  bar: { paddingLeft: spacing.md, borderRadius: radius.card, backgroundColor: colors.toolbarField },
  surfaceBar: { backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.touchTarget,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
  },
});
