import { View } from 'react-native';
import { DetailPaneContext } from '#context/contexts.js';
import { useLayout } from '#hooks/useLayout.js';
import { useStyles } from '#hooks/useTheme.js';
import { EmptyState } from '../molecules/EmptyState.jsx';

const LIST_PANE_WIDTH = 390;

/**
 * On a tablet in landscape, shows `detail` beside the list in `children`; elsewhere, only the list.
 * `placeholder` holds the EmptyState props for when nothing is selected. Use it with `useListSelection`.
 */
export function SplitView({ detail, placeholder, children }) {
  const styles = useStyles(buildStyles);
  const { isSplitView } = useLayout();
  return (
    <View style={styles.container}>
      <View style={isSplitView ? styles.listPane : styles.pane}>{children}</View>
      {isSplitView && (
        <View style={[styles.pane, !detail && styles.emptyPane]}>
          <DetailPaneContext value>{detail || <EmptyState {...placeholder} />}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const buildStyles = (colors) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  pane: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  emptyPane: { justifyContent: 'center' },
});
