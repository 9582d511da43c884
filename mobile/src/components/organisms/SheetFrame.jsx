import BottomSheet, { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetContext } from '#context/contexts.js';
import { useBackHandler } from '#hooks/routing/useBackHandler.js';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';

const MAX_SHEET_WIDTH = 560;
const ANIMATION = { duration: 220 };

// The library takes the footer as a component, which would remount if it were created in each render.
const FooterContext = createContext(null);

function Footer(props) {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

// Screen readers announce the library's own background and handle as sliders, in English.
function Background({ style, pointerEvents }) {
  return <View style={[style, useStyles(buildStyles).background, { pointerEvents }]} />;
}

function Handle() {
  return <View style={useStyles(buildStyles).handle} />;
}

/** A bottom sheet over a backdrop. The backdrop, Android's back button and a swipe down call `onDismiss`. */
export function SheetFrame({ onDismiss, canSwipeDown = true, snapPoints, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // A change of this value would remount the content.
  const [canDragContent] = useState(canSwipeDown);
  useBackHandler(onDismiss);

  return (
    <FooterContext value={footer}>
      <Animated.View entering={FadeIn.duration(ANIMATION.duration)} style={StyleSheet.absoluteFill}>
        <Pressable role="button" aria-label={t('dismiss')} onPress={() => onDismiss()} style={styles.backdrop} />
      </Animated.View>
      <View
        style={[styles.container, { width: Math.min(width, MAX_SHEET_WIDTH) }]}
        onAccessibilityEscape={() => onDismiss()}
        collapsable={false}
      >
        <BottomSheet
          // The library reads the screen's height once, and derives the keyboard's height from it.
          key={width > height ? 'landscape' : 'portrait'}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={snapPoints}
          enableDynamicSizing={!snapPoints}
          enablePanDownToClose={canSwipeDown}
          enableContentPanningGesture={canDragContent}
          onClose={() => onDismiss()}
          topInset={insets.top}
          // After a rotation, the library does not move a sheet that must fill its container completely.
          maxDynamicContentSize={height - insets.top - spacing.sm}
          keyboardBlurBehavior="restore"
          footerComponent={footer ? Footer : undefined}
          animationConfigs={ANIMATION}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <SheetContext value>{children}</SheetContext>
        </BottomSheet>
      </View>
    </FooterContext>
  );
}

const buildStyles = (colors) => ({
  backdrop: { flex: 1, backgroundColor: `${colors.backdrop}99` },
  container: { flex: 1, alignSelf: 'center', pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: `${colors.outline}99`,
  },
});
