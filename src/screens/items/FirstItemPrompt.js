import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { BoxAddIcon } from '../../assets/icons';
import { Button, EmptyState } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';

/** `onNavigate` runs before another screen opens, so that a sheet can close. */
export const FirstItemPrompt = observer(function FirstItemPrompt({
  onNavigate,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useAppStore();

  function openScreen(route, params) {
    onNavigate?.();
    navigation.navigate(route, params);
  }

  if (!profile.isOwner) {
    return (
      <EmptyState
        icon={BoxAddIcon}
        title={t('items.noItems')}
        message={t('items.noItemsHelp')}
      />
    );
  }
  return (
    <EmptyState
      icon={BoxAddIcon}
      title={t('items.addFirstItem')}
      message={t('items.addFirstItemHelp')}
    >
      <Button
        title={t('items.addItem')}
        requiresConnection
        onPress={() => openScreen(ROUTES.ITEM_FORM)}
      />
      <Button
        title={t('items.importSpreadsheet')}
        variant="secondary"
        requiresConnection
        onPress={() => openScreen(ROUTES.IMPORTS, { kind: 'items' })}
      />
    </EmptyState>
  );
});
