import { useRoute } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { useStyles } from '#hooks/useTheme.js';
import { spacing } from '#themes/layout.js';
import { ScrollToViewContext } from './RequirementsContent.jsx';

const STRIPE_WIDTH = 4;

/**
 * A row of a card in a RequirementsContent. When the tab is opened with this `blockerId`, it scrolls into view and
 * stays marked while `isOpen`.
 */
export function BlockerTarget({ blockerId, isOpen, children }) {
  const { t } = useTranslation('checklists');
  const { params } = useRoute();
  const styles = useStyles(buildStyles);
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);
  const isMarked = isOpen && params?.blockerId === blockerId;

  // Every navigation creates new `params`, so choosing the same blocker again scrolls again.
  useEffect(() => {
    if (hasLayout && params?.blockerId === blockerId) scrollToView(viewRef.current);
  }, [hasLayout, params, blockerId, scrollToView]);

  return (
    <View ref={viewRef} onLayout={() => setHasLayout(true)} style={isMarked && styles.marked} collapsable={false}>
      {children}
      {isMarked && (
        <AppText role="alert" variant="label" color="warning" style={styles.message}>
          {t('neededToComplete')}
        </AppText>
      )}
    </View>
  );
}

const buildStyles = (colors) => ({
  marked: {
    marginHorizontal: -spacing.lg,
    paddingLeft: spacing.lg - STRIPE_WIDTH,
    paddingRight: spacing.lg,
    borderLeftWidth: STRIPE_WIDTH,
    borderLeftColor: colors.accent,
    backgroundColor: `${colors.tones.warning.fill}59`,
  },
  message: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
