import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrowLeft2Icon } from '../../assets/icons';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';

/** A centred title. A pushed screen gets a back button; on a tab, `leading` takes its position. */
export function Header({ title, subtitle, leading, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const state = navigation.getState();
  const isPushed = state.type === 'stack' && state.routes[0].key !== route.key;

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {isPushed ? (
          <IconButton
            icon={ArrowLeft2Icon}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        ) : (
          leading
        )}
      </View>
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="footnote"
            color="muted"
            align="center"
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 2,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  titles: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end' },
});
