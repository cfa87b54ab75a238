import { Switch } from 'react-native';

import { useField } from '../../hooks/useField';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Stack';

export function SwitchField({ form, name, label, hint }) {
  const { field, errorMessage } = useField({ form, name });
  return (
    <SwitchRow
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function SwitchRow({
  label,
  hint,
  errorMessage,
  value,
  isDisabled,
  onChange,
}) {
  const { colors } = useTheme();
  return (
    <Row>
      <Column flex={1}>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(errorMessage ?? hint) && (
          <AppText variant="caption" color={errorMessage ? 'danger' : 'muted'}>
            {errorMessage ?? hint}
          </AppText>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        disabled={isDisabled}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
        trackColor={{ false: colors.border, true: colors.primary }}
        onValueChange={onChange}
      />
    </Row>
  );
}
