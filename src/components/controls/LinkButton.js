import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

export function LinkButton({ title, color = 'blue', isDisabled, onPress }) {
  return (
    <Touchable
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText variant="label" color={color} align="center">
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
});
