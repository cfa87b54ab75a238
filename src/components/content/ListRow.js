import { StyleSheet, View } from 'react-native';

import { ArrowRight2Icon } from '../../assets/icons';
import { spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column } from '../base/Stack';
import { Touchable } from '../base/Touchable';
import { IconTile } from './IconTile';

/**
 * A row of a list: an `icon` or `leading` element, a title over a subtitle, and at the end a
 * `value` over a `valueCaption` and a `badge`, a `trailing` element or a chevron.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  value,
  valueColor,
  valueCaption,
  isValueStruck = false,
  badge,
  trailing,
  hasChevron = false,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column flex={1}>
        <AppText
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={titleLineCount}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {Boolean(value || badge) && (
        <View style={styles.values}>
          {Boolean(value) && (
            <AppText
              variant="bodyStrong"
              color={isValueStruck ? 'muted' : valueColor}
              align="right"
              isTabular
              style={isValueStruck && styles.struck}
            >
              {value}
            </AppText>
          )}
          {Boolean(valueCaption) && (
            <AppText variant="caption" color="muted" align="right">
              {valueCaption}
            </AppText>
          )}
          {badge}
        </View>
      )}
      {trailing}
      {hasChevron && <Icon icon={ArrowRight2Icon} color="muted" size={16} />}
    </>
  );

  return onPress ? (
    <Touchable
      pressedScale={0.99}
      onPress={() => onPress()}
      style={styles.row}
      {...props}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  values: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
