import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Divider } from '../base/Divider';
import { Row } from '../base/Stack';

const TEXT_VARIANTS = {
  header: { cell: 'caption', lastCell: 'caption', color: 'muted' },
  body: { cell: 'caption', lastCell: 'label', color: 'text' },
  bar: { cell: 'body', lastCell: 'bodyStrong', color: 'text' },
  total: { cell: 'label', lastCell: 'label', color: 'text' },
};

/** `header`, `total` and each of `rows` are `[label, detail, value]` texts. */
export function DataTable({ header, rows, total }) {
  return (
    <View>
      <TableRow cells={header} variant="header" />
      {rows.map((cells, index) => (
        <View key={index}>
          <Divider />
          <TableRow cells={cells} />
        </View>
      ))}
      {total && <TotalRow cells={total} />}
    </View>
  );
}

export function TotalRow({ cells }) {
  return (
    <View>
      <Divider />
      <TableRow cells={cells} variant="total" />
    </View>
  );
}

/** Screen readers read the row as one phrase. Without a detail, the label takes its width. */
export function TableRow({ cells, variant = 'body' }) {
  const [label, detail, value] = cells;
  const { cell, lastCell, color } = TEXT_VARIANTS[variant];
  const isOverBar = variant === 'bar';
  const figureProps = {
    align: 'right',
    isTabular: true,
    numberOfLines: variant === 'header' ? 2 : 1,
    adjustsFontSizeToFit: true,
  };

  return (
    <Row
      accessible
      role="group"
      aria-label={cells.filter(Boolean).join(', ')}
      gap="sm"
      style={!isOverBar && styles.row}
    >
      <AppText
        variant={cell}
        color={color}
        numberOfLines={isOverBar ? 1 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
      {Boolean(detail) && (
        <AppText
          variant={isOverBar ? 'caption' : cell}
          color={isOverBar ? 'muted' : color}
          style={styles.detail}
          {...figureProps}
        >
          {detail}
        </AppText>
      )}
      <AppText
        variant={lastCell}
        color={color}
        style={styles.value}
        {...figureProps}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  label: { flex: 1 },
  detail: { maxWidth: '36%' },
  value: { minWidth: '33%', maxWidth: '42%' },
});
