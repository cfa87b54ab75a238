import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseCircleIcon } from '../../assets/icons';
import { layout } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { KeyboardScrollView } from '../base/KeyboardScrollView';
import { Column, Row } from '../base/Stack';
import { Surface } from '../base/Surface';
import { IconButton } from '../controls/IconButton';
import { SheetPortal } from './SheetHost';

const ANIMATION_MS = 200;
const DISMISS_DISTANCE = 80;

/**
 * A sheet that is open while it is mounted. The backdrop, the close button, a downward drag and
 * Android's back button call `onClose`. Its content scrolls; with `isTall` the sheet fills the
 * screen and the content brings its own list.
 */
export function BottomSheet(props) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <SheetPortal>
      <SheetView {...props} />
    </SheetPortal>
  );
}

function SheetView({
  title,
  subtitle,
  footer,
  isTall = false,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.sm,
    onUpdate: event => dragOffset.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      dragOffset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    },
  });
  const sizeStyle = isTall ? layout.fill : layout.shrink;
  useBackButton(onClose);

  return (
    <View style={[styles.overlay, { paddingTop }]}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_MS)}
        exiting={FadeOut.duration(ANIMATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={layout.fill}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(ANIMATION_MS)}
        exiting={SlideOutDown.duration(ANIMATION_MS)}
        style={sizeStyle}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            sizeStyle,
            { backgroundColor: colors.card, paddingBottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <Surface color="border" style={styles.handle} />
              <Row gap="sm">
                <Column flex={1}>
                  <AppText role="heading" variant="title" numberOfLines={3}>
                    {title}
                  </AppText>
                  {Boolean(subtitle) && (
                    <AppText variant="caption" color="muted">
                      {subtitle}
                    </AppText>
                  )}
                </Column>
                <IconButton
                  icon={CloseCircleIcon}
                  label={t('common.close')}
                  color="muted"
                  size={28}
                  variant="Bulk"
                  onPress={onClose}
                />
              </Row>
            </View>
          </GestureDetector>
          {isTall ? (
            <View style={[layout.fill, styles.content]}>{children}</View>
          ) : (
            <KeyboardScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardScrollView>
          )}
          {footer && (
            <View style={[styles.content, styles.footer]}>{footer}</View>
          )}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    // Balances the header's wider left padding.
    marginRight: spacing.lg - spacing.sm,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
