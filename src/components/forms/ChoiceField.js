import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useField } from '../../hooks/useField';
import { AppText } from '../base/AppText';
import { Column } from '../base/Stack';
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
            </Touchable>
          );
        })}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { padding: spacing.md, borderRadius: radii.control, borderWidth: 1 },
});
