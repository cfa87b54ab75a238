import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArrowDown2Icon } from '../../assets/icons';
import {
  AppText,
  Badge,
  Column,
  Icon,
  Logo,
  Row,
  Touchable,
} from '../../components';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { useAppStore, useDisclosure } from '../../hooks';
import { StorePickerSheet } from '../settings/StorePickerSheet';

export const DashboardHeader = observer(function DashboardHeader() {
  const { t } = useTranslation();
  const { connection, profile } = useAppStore();
  const storePicker = useDisclosure();

  return (
    <Row justify="space-between" style={styles.header}>
      <Touchable
        aria-label={`${t('common.store')}: ${profile.currentStore.name}`}
        onPress={storePicker.open}
        style={styles.storeButton}
      >
        <Logo size={36} />
        <Column style={layout.shrink}>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {profile.business.name}
          </AppText>
          <Row gap="xs">
            <AppText variant="heading" numberOfLines={1} style={layout.shrink}>
              {profile.currentStore.name}
            </AppText>
            <Icon icon={ArrowDown2Icon} size={16} />
          </Row>
        </Column>
      </Touchable>
      <Badge
        title={connection.isLive ? t('dashboard.live') : t('dashboard.notLive')}
        tone={connection.isLive ? 'success' : 'muted'}
        hasDot
      />
      {storePicker.isOpen && <StorePickerSheet onClose={storePicker.close} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  storeButton: {
    minHeight: 52,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
