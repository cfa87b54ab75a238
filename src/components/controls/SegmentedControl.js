import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Surface } from '../base/Surface';
import { Touchable } from '../base/Touchable';

const TRACK_PADDING = 3;

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <Surface role="tablist" color="track" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            color={isSelected ? 'thumb' : 'transparent'}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'muted'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
  },
  segment: {
    flex: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: { boxShadow: shadows.raised },
});
