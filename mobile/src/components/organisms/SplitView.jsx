import { View } from 'react-native';
import { DetailPaneContext } from '#context/contexts.js';
import { useLayout } from '#hooks/useLayout.js';
import { useStyles } from '#hooks/useTheme.js';
import { StatusBarBackground } from '../atoms/StatusBarBackground.jsx';
import { EmptyState } from '../molecules/EmptyState.jsx';

const LIST_PANE_WIDTH = 390;

function EmptyPane(emptyStateProps) {
  const styles = useStyles(buildStyles);
  return (
    <>
      <StatusBarBackground />
      <View style={styles.emptyPane}>
        <EmptyState {...emptyStateProps} />
      </View>
    </>
  );
}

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
        <View style={styles.pane}>
          <DetailPaneContext value>{detail || <EmptyPane {...placeholder} />}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const buildStyles = (colors) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  pane: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
  emptyPane: { flex: 1, justifyContent: 'center' },
});
