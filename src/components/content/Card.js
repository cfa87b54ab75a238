import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { Divider } from '../base/Divider';
import { GradientFill } from '../base/GradientFill';
import { Surface } from '../base/Surface';
import { Touchable } from '../base/Touchable';

/** A rounded surface. With `onPress` it is a button. `gap` is a key of `spacing`. */
export function Card({ color = 'card', gap, style, ...props }) {
  const Container = props.onPress ? Touchable : Surface;
  return (
    <Container
      color={color}
      style={[styles.card, { gap: spacing[gap] }, style]}
      {...props}
    />
  );
}

/** A card in the primary gradient, for a screen's main figure. Its text uses `onFill`. */
export function GradientCard({ style, children, ...props }) {
  return (
    <Card color="primaryFill" style={[styles.gradient, style]} {...props}>
      <GradientFill borderRadius={radii.card} />
      {children}
    </Card>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }) {
  return (
    <Card style={styles.list}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

export function DividedList({ children }) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  gradient: { boxShadow: shadows.primary },
  list: { paddingVertical: 0 },
});
