import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '../../components';
import { spacing } from '../../constants/theme';

/** Calls `children(visibleRows)` with the first `collapsedCount` rows until the user asks for all. */
export function CollapsibleRows({
  rows,
  collapsedCount = 6,
  expandTitle,
  children,
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedTitle =
    expandTitle ?? t('reports.showAll', { rowCount: rows.length });

  return (
    <View style={styles.container}>
      {children(isExpanded ? rows : rows.slice(0, collapsedCount))}
      {rows.length > collapsedCount && (
        <View style={styles.link}>
          <LinkButton
            title={isExpanded ? t('reports.showFewer') : collapsedTitle}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row and the link have padding of their own.
  container: { marginBottom: -spacing.xs },
  link: { marginVertical: -spacing.sm },
});
