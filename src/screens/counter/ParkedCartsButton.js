import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PauseCircleIcon } from '../../assets/icons';
import { AppText, IconButton, Surface } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useAppStore, useDisclosure } from '../../hooks';
import { ParkedCartsSheet } from './ParkedCartsSheet';

export const ParkedCartsButton = observer(function ParkedCartsButton() {
  const { t } = useTranslation();
  const parkedCount = useAppStore().cart.parkedCarts.length;
  const sheet = useDisclosure();

  return (
    <View>
      <IconButton
        icon={PauseCircleIcon}
        label={`${t('counter.parkedCarts')}: ${parkedCount}`}
        onPress={sheet.open}
      />
      {parkedCount > 0 && (
        <Surface aria-hidden color="primaryFill" style={styles.count}>
          <AppText
            variant="badge"
            color="onFill"
            align="center"
            allowFontScaling={false}
          >
            {parkedCount}
          </AppText>
        </Surface>
      )}
      {sheet.isOpen && <ParkedCartsSheet onClose={sheet.close} />}
    </View>
  );
});

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
