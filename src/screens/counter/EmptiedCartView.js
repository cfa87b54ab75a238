import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShoppingCartIcon } from '../../assets/icons';
import {
  Button,
  EmptyState,
  ScreenContainer,
  ScrollContent,
} from '../../components';

/** Replaces Payment when a refusal, which `message` explains, removed the cart's last line. */
export function EmptiedCartView({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenContainer title={t('counter.payment')}>
      <ScrollContent>
        <EmptyState
          icon={ShoppingCartIcon}
          tone="warning"
          title={t('counter.nothingCharged')}
          message={message}
        >
          <Button
            title={t('counter.backToCounter')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </ScrollContent>
    </ScreenContainer>
  );
}
