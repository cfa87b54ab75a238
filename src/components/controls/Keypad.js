import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TagCrossIcon } from '../../assets/icons';
import { radii, sizes } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { BACKSPACE_KEY } from '../../utils/quantity';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Stack';
import { Touchable } from '../base/Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', BACKSPACE_KEY],
];

export const Keypad = memo(function Keypad({ onKeyPress }) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <Column gap="sm">
      {KEY_ROWS.map(keys => (
        <Row key={keys[0]} gap="sm">
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={key === BACKSPACE_KEY ? t('common.deleteDigit') : key}
              color="input"
              onPress={() => onKeyPress(key)}
              style={[styles.key, isShortScreen && styles.shortKey]}
            >
              {key === BACKSPACE_KEY ? (
                <Icon icon={TagCrossIcon} size={26} />
              ) : (
                <AppText variant="title" style={styles.digit}>
                  {key}
                </AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  shortKey: { minHeight: sizes.touchTarget },
  digit: { fontSize: 24, lineHeight: 30 },
});
