import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useLayout } from '#hooks/useLayout.js';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Icon } from '../../atoms/Icon.jsx';
import { LoadingIndicator } from '../../atoms/LoadingIndicator.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';

function AddTile({ onAdd }) {
  const { t } = useTranslation('attachments');
  const styles = useStyles(buildStyles);
  const [handleAdd, isAdding] = useAsyncAction(onAdd);
  return (
    <Touchable aria-label={t('addPhoto')} aria-busy={isAdding} onPress={handleAdd} style={styles.addTile}>
      {isAdding ? <LoadingIndicator /> : <Icon name="camera-plus-outline" size={28} color="primary" />}
      <AppText variant="small" weight="semibold" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        {t('addPhoto')}
      </AppText>
    </Touchable>
  );
}

/** Gives each child a square tile to fill. With `onAdd`, a dashed tile follows, busy until that function resolves. */
export function PhotoGrid({ onAdd, children }) {
  const styles = useStyles(buildStyles);
  const { hasNavigationRail } = useLayout();
  const cellStyle = [styles.cell, hasNavigationRail && styles.tabletCell];

  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cellStyle}>
          <View style={styles.tile}>{child}</View>
        </View>
      ))}
      {onAdd && (
        <View style={cellStyle}>
          <AddTile onAdd={onAdd} />
        </View>
      )}
    </View>
  );
}

const buildStyles = (colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tabletCell: { width: '19.99%' },
  tile: { aspectRatio: 1, borderRadius: radius.field, overflow: 'hidden', backgroundColor: colors.border },
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
});
