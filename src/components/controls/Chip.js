import { ScrollView, StyleSheet } from 'react-native';

import { ArrowDown2Icon } from '../../assets/icons';
import { layout } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

// Extends the 40 pt chip to a 44 pt touch target.
const HIT_SLOP = 2;

/** `hasMenu` marks a chip that opens a list of choices. `isStretched` shares a row's width. */
export function Chip({
  title,
  label,
  isSelected = false,
  hasMenu = false,
  isStretched = false,
  onPress,
}) {
  const foreground = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      color={isSelected ? 'primaryFill' : 'card'}
      borderColor={isSelected ? 'primaryFill' : 'border'}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={[
        styles.chip,
        hasMenu && styles.menu,
        isStretched && styles.stretched,
      ]}
    >
      <AppText
        variant="label"
        color={foreground}
        numberOfLines={1}
        style={layout.shrink}
      >
        {title}
      </AppText>
      {hasMenu && <Icon icon={ArrowDown2Icon} color={foreground} size={14} />}
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge of the screen. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  menu: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  stretched: {
    maxWidth: '100%',
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
  },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -HIT_SLOP,
  },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: HIT_SLOP,
  },
});
