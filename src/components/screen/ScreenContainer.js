import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { Divider } from '../base/Divider';
import { Surface } from '../base/Surface';
import { Header } from './Header';

/**
 * The frame of every screen: a header, a fixed `toolbar` (search, filters), the content, and a
 * `footer` with the main action. The content is usually a `ScrollContent` or a `PagedList`.
 * While `isBusy`, the screen ignores touches.
 */
export function ScreenContainer({
  header,
  toolbar,
  footer,
  isBusy = false,
  children,
  ...headerProps
}) {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const windowInset = useBottomInset();
  const bottomInset = isAboveTabBar ? 0 : windowInset;

  return (
    <Surface
      color="background"
      style={[
        layout.fill,
        isBusy && styles.busy,
        !footer && { paddingBottom: bottomInset },
      ]}
    >
      {header ?? <Header {...headerProps} />}
      {toolbar && <Toolbar>{toolbar}</Toolbar>}
      <View style={layout.fill}>{children}</View>
      {footer && (
        <Surface>
          <Divider />
          <View
            style={[
              styles.footer,
              { paddingBottom: Math.max(bottomInset, spacing.md) },
            ]}
          >
            {footer}
          </View>
        </Surface>
      )}
    </Surface>
  );
}

export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  busy: { pointerEvents: 'none' },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
