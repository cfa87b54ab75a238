import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AddIcon, MinusIcon, TrashIcon } from '../../assets/icons';
import {
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Surface } from '../base/Surface';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';

/**
 * A whole number from 1 to `max` that can be stepped or typed. With `isRemovable`, stepping down
 * from 1 calls `onChange(0)`.
 */
export function CountStepper({
  label,
  decrementLabel,
  incrementLabel,
  value,
  max,
  isRemovable = false,
  onChange,
}) {
  const { colors } = useTheme();
  const [isBlank, setIsBlank] = useState(false);

  function changeValue(nextValue) {
    setIsBlank(false);
    onChange(Math.min(nextValue, max));
  }

  function changeText(text) {
    const typedValue = Number(text.replace(/\D/g, ''));
    if (typedValue > 0) {
      changeValue(typedValue);
    } else {
      setIsBlank(true);
    }
  }

  return (
    <Surface color="input" style={styles.stepper}>
      <IconButton
        icon={isRemovable && value === 1 ? TrashIcon : MinusIcon}
        label={decrementLabel}
        color="blue"
        size={20}
        isDisabled={!isRemovable && value === 1}
        onPress={() => changeValue(value - 1)}
      />
      <AppTextInput
        aria-label={label}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={String(max).length}
        selectTextOnFocus
        value={isBlank ? '' : String(value)}
        onChangeText={changeText}
        onBlur={() => setIsBlank(false)}
        style={[styles.input, { color: colors.text }]}
      />
      <IconButton
        icon={AddIcon}
        label={incrementLabel}
        color="blue"
        size={20}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radii.control },
  input: {
    width: sizes.touchTarget + spacing.xs,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.semiBold,
    fontSize: typography.body.fontSize,
  },
});
