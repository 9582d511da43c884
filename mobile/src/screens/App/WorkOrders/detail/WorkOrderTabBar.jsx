import { useCallback, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DARK_COLORS } from '@wrenchbook/domain/branding/colorTokens.js';
import { AppText } from '#components/atoms/AppText.jsx';
import { CountBadge } from '#components/atoms/CountBadge.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { ConnectionBanner } from '#components/organisms/ConnectionBanner.jsx';
import { DetailPaneContext } from '#context/contexts.js';
import { useStyles } from '#hooks/useTheme.js';
import { spacing } from '#themes/layout.js';

const MIN_TAB_WIDTH = 58;
// The strip is dark in both themes.
const DONE_COLOR = DARK_COLORS.tones.success.text;

function TabButton({ title, icon, progress: { openCount = 0, isDone = false } = {}, isSelected, onPress }) {
  const { t } = useTranslation('workOrders');
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'toolbarAccent' : 'onToolbarSecondary';
  const progressText = openCount > 0 ? t('requiredLeft', { count: openCount }) : isDone && t('common:done');

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-valuetext={progressText || undefined}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <View>
        <Icon name={icon} size={22} color={color} />
        {openCount > 0 && <CountBadge count={openCount} style={styles.mark} />}
        {openCount === 0 && isDone && <Icon name="check-circle" size={15} color={DONE_COLOR} style={styles.mark} />}
      </View>
      <AppText variant="caption" weight={isSelected ? 'semibold' : 'regular'} color={color} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function WorkOrderTabBar({ state, descriptors, navigation }) {
  const styles = useStyles(buildStyles);
  const isDetailPane = useContext(DetailPaneContext);
  const scrollViewRef = useRef(null);

  // Keeps the two tabs before the selected one in view.
  const scrollToSelectedTab = useCallback(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, state.index - 2) * MIN_TAB_WIDTH });
  }, [state.index]);
  useEffect(scrollToSelectedTab, [scrollToSelectedTab]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToSelectedTab}
        onContentSizeChange={scrollToSelectedTab}
        style={styles.strip}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, index) => {
          const { title, icon, progress } = descriptors[route.key].options;
          return (
            <TabButton
              key={route.key}
              title={title}
              icon={icon}
              progress={progress}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          );
        })}
      </ScrollView>
      {!isDetailPane && <ConnectionBanner />}
    </View>
  );
}

const buildStyles = (colors) => ({
  strip: { backgroundColor: colors.tabStrip },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TAB_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 5,
    paddingHorizontal: 6,
    borderBottomWidth: 3,
    borderBottomColor: colors.tabStrip,
  },
  selectedTab: { borderBottomColor: colors.toolbarAccent },
  mark: { position: 'absolute', top: -5, left: 19 },
});
