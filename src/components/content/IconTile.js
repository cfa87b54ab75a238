import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import { getInitials } from '../../utils/text';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Surface } from '../base/Surface';

/** A tinted square with an icon, or with the initials of `name`. */
export function IconTile({ icon, name, tone = 'blue', size = 40 }) {
  return (
    <Surface
      aria-hidden
      color={`${tone}Tint`}
      style={[styles.tile, { width: size, height: size }]}
    >
      {icon ? (
        <Icon icon={icon} color={tone} size={size * 0.55} variant="Bold" />
      ) : (
        <AppText
          variant={size > 48 ? 'title' : 'bodyStrong'}
          color={tone}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </AppText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
