import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EyeIcon, EyeSlashIcon } from '../../assets/icons';
import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      secureTextEntry={!isVisible}
      hint={isNew ? t('common.passwordHint') : undefined}
      accessory={
        <IconButton
          icon={isVisible ? EyeSlashIcon : EyeIcon}
          label={
            isVisible ? t('common.hidePassword') : t('common.showPassword')
          }
          color="muted"
          size={22}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
