import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, GradientFill, Icon, Touchable } from '../../components';
import { gradients, radii, spacing } from '../../constants/theme';

// Four shortcuts share a row, and a title is a single word that cannot wrap.
const MAX_TITLE_SCALE = 1.1;

/** `gradient` is a key of the theme's `gradients`. */
export function Shortcut({ icon, gradient, title, route }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(route)}
      style={styles.shortcut}
    >
      <GradientFill colors={gradients[gradient]} borderRadius={radii.card} />
      <Icon icon={icon} color="onFill" size={26} variant="Bold" />
      <AppText
        variant="badge"
        color="onFill"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
  },
  title: { fontSize: 13 },
});
