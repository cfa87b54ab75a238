import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CloudCrossIcon } from '../../assets/icons';
import { layout } from '../../constants/layout';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Surface } from '../base/Surface';

export function OfflineBanner() {
  const { t } = useTranslation();
  return (
    <Surface accessible role="alert" color="banner" style={styles.banner}>
      <Icon icon={CloudCrossIcon} color="onFill" size={20} />
      <AppText variant="label" color="onFill" style={layout.fill}>
        {t('common.offline')}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
