import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BoxAddIcon,
  KeyIcon,
  ShoppingCartIcon,
  TickCircleIcon,
} from '../../assets/icons';
import {
  Badge,
  Column,
  ListCard,
  ListRow,
  Notice,
  Row,
  SectionHeader,
} from '../../components';
import { ROUTES } from '../../constants/routes';

// The Items tab offers both the item form and the spreadsheet import.
const STEPS = [
  {
    name: 'item',
    flag: 'hasItems',
    icon: BoxAddIcon,
    route: ROUTES.ITEMS,
    params: { tab: 'catalog' },
  },
  {
    name: 'sale',
    flag: 'hasSales',
    icon: ShoppingCartIcon,
    route: ROUTES.COUNTER,
  },
  {
    name: 'recoveryCode',
    flag: 'hasRecoveryCode',
    icon: KeyIcon,
    route: ROUTES.RECOVERY_CODE,
  },
];

/** A checklist until the business's first sale, and then only a missing recovery code's reminder. */
export function SetupGuide({ progress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (progress.hasSales) {
    return (
      !progress.hasRecoveryCode && (
        <Notice
          tone="blue"
          icon={KeyIcon}
          message={t('dashboard.setupSteps.recoveryCode')}
          onPress={() => navigation.navigate(ROUTES.RECOVERY_CODE)}
        />
      )
    );
  }

  const completedCount = STEPS.filter(({ flag }) => progress[flag]).length;
  return (
    <>
      <Row>
        <Column flex={1}>
          <SectionHeader title={t('dashboard.setup')} />
        </Column>
        <Badge
          title={t('dashboard.setupProgress', {
            completedCount,
            stepCount: STEPS.length,
          })}
        />
      </Row>
      <ListCard>
        {STEPS.map(({ name, flag, icon, route, params }) =>
          progress[flag] ? (
            <ListRow
              key={name}
              icon={TickCircleIcon}
              tone="success"
              title={t(`dashboard.completedSetupSteps.${name}`)}
              titleColor="muted"
            />
          ) : (
            <ListRow
              key={name}
              icon={icon}
              title={t(`dashboard.setupSteps.${name}`)}
              subtitle={t(`dashboard.setupHints.${name}`)}
              hasChevron
              onPress={() => navigation.navigate(route, { ...params })}
            />
          ),
        )}
      </ListCard>
    </>
  );
}
