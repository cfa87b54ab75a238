import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useField } from '../../hooks/useField';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Column } from '../base/Stack';
import { Surface } from '../base/Surface';
import { Touchable } from '../base/Touchable';
import { FieldFrame } from './FieldFrame';

/** Shows every option, each `{ value, label, description? }`, for a decision that needs reading. */
export function ChoiceField({ form, name, label, options }) {
  const { field, errorMessage } = useField({ form, name });
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Column role="radiogroup" gap="sm">
        {options.map(option => {
          const isSelected = option.value === field.value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              color={isSelected ? 'blueTint' : 'input'}
              borderColor={isSelected ? 'primary' : 'border'}
              pressedScale={0.99}
              onPress={() => field.onChange(option.value)}
              style={styles.option}
            >
              <RadioMark isSelected={isSelected} />
              <Column flex={1}>
                <AppText
                  variant="bodyStrong"
                  color={isSelected ? 'blue' : 'text'}
                >
                  {option.label}
                </AppText>
                {Boolean(option.description) && (
                  <AppText variant="caption" color="muted">
                    {option.description}
                  </AppText>
                )}
              </Column>
            </Touchable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

function RadioMark({ isSelected }) {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.primary : colors.muted;
  return (
    <View style={[styles.ring, { borderColor }]}>
      {isSelected && <Surface color="primary" style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  ring: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
