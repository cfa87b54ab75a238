import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { KeyboardScrollView } from '../base/KeyboardScrollView';

/** A screen's scrolling content, with the page margin and the gap between cards. */
export function ScrollContent({ onRefresh, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardScrollView
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
});
