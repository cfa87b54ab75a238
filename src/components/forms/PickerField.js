import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { fonts } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useField } from '../../hooks/useField';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../controls/Button';
import { BottomSheet } from '../sheets/BottomSheet';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';

/** The platform's picker for a short, fixed list of `options`. The field needs a default value. */
export function PickerField({ form, name, label, hint, options, flex }) {
  const { colors } = useTheme();
  const { field, errorMessage } = useField({ form, name });
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;
  const buttonProps = {
    label,
    text: options.find(option => option.value === field.value).label,
    isInvalid: Boolean(errorMessage),
  };
  // Only Android's menu reads an item's style.
  const itemStyle = {
    color: colors.text,
    backgroundColor: colors.card,
    fontFamily: fonts.regular,
  };

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      flex={flex}
    >
      <PlatformPicker
        buttonProps={buttonProps}
        accessibilityLabel={label}
        selectedValue={field.value}
        onValueChange={value => field.onChange(value)}
      >
        {options.map(option => (
          <Picker.Item
            key={option.value}
            label={option.label}
            value={option.value}
            style={itemStyle}
          />
        ))}
      </PlatformPicker>
    </FieldFrame>
  );
}

// On iOS the picker is an inline wheel, so it opens in a sheet.
function WheelPicker({ buttonProps, ...pickerProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  return (
    <>
      <FieldButton {...buttonProps} onPress={sheet.open} />
      {sheet.isOpen && (
        <BottomSheet
          title={buttonProps.label}
          footer={<Button title={t('common.done')} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <Picker
            itemStyle={{ color: colors.text, fontFamily: fonts.regular }}
            {...pickerProps}
          />
        </BottomSheet>
      )}
    </>
  );
}

// Android's closed picker cannot use the app's font, so it lies invisibly over a field that does.
function DropdownPicker({ buttonProps, ...pickerProps }) {
  return (
    <View>
      <FieldButton {...buttonProps} aria-hidden tabIndex={-1} />
      <Picker mode="dropdown" style={styles.overlay} {...pickerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.011,
  },
});
