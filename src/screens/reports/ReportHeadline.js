import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '../../components';

/** A card's title over its main figure, with an optional `badge` beside it and a `note` below. */
export function ReportHeadline({ title, figure, badge, note }) {
  return (
    <Column>
      <AppText role="heading" variant="caption" color="muted">
        {title}
      </AppText>
      <Row justify="space-between" gap="xs" style={styles.figureRow}>
        <AppText variant="figure">{figure}</AppText>
        {badge}
      </Row>
      {Boolean(note) && (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figureRow: { flexWrap: 'wrap' },
});
