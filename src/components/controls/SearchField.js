import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CloseCircleIcon, SearchNormal1Icon } from '../../assets/icons';
import { Icon } from '../base/Icon';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';
import { InputAccessory, InputFrame } from './InputFrame';

const MAX_SEARCH_LENGTH = 80;

export function SearchField({
  value,
  placeholder,
  onChangeText,
  ...inputProps
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame color="card" isFocused={isFocused}>
      <Icon icon={SearchNormal1Icon} color="muted" size={20} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {value !== '' && (
        <InputAccessory>
          <IconButton
            icon={CloseCircleIcon}
            label={t('common.clearSearch')}
            color="muted"
            size={20}
            variant="Bold"
            onPress={() => onChangeText('')}
          />
        </InputAccessory>
      )}
    </InputFrame>
  );
}
