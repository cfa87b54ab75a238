import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';

/** A screen's scrolling content, with the page margin and the gap between cards. */
export function ScrollContent({ onRefresh, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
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
