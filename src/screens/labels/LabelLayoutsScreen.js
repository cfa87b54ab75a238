import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ArrowRight2Icon, WeightMeterIcon } from '../../assets/icons';
import {
  AppText,
  Button,
  Card,
  Column,
  CreateCard,
  EmptyState,
  Icon,
  Row,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAppStore, useDisclosure } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { LabelLayoutSheet } from './LabelLayoutSheet';
import { LayoutDigits } from './LayoutDigits';

export const LabelLayoutsScreen = observer(function LabelLayoutsScreen() {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const layoutSheet = useDisclosure();
  const { labelLayouts } = profile.business;

  return (
    <ScreenContainer title={t('settings.scaleLabels')}>
      <ScrollContent onRefresh={profile.load}>
        {labelLayouts.length === 0 ? (
          <EmptyState
            icon={WeightMeterIcon}
            title={t('labels.layouts.empty')}
            message={t('labels.layouts.emptyHelp')}
          >
            <Button
              title={t('labels.layouts.add')}
              requiresConnection
              onPress={layoutSheet.open}
            />
          </EmptyState>
        ) : (
          <>
            <AppText color="muted">{t('labels.layouts.help')}</AppText>
            {labelLayouts.map(layout => (
              <LayoutCard
                key={layout.prefix}
                layout={layout}
                onPress={() => layoutSheet.openWith(layout)}
              />
            ))}
            <CreateCard
              title={t('labels.layouts.add')}
              onPress={layoutSheet.open}
            />
          </>
        )}
      </ScrollContent>
      {layoutSheet.isOpen && (
        <LabelLayoutSheet
          layout={layoutSheet.value}
          onClose={layoutSheet.close}
        />
      )}
    </ScreenContainer>
  );
});

function LayoutCard({ layout, onPress }) {
  const { t } = useTranslation();
  return (
    <Card gap="md" onPress={onPress}>
      <Row>
        <Column flex={1}>
          <AppText variant="bodyStrong">
            {t(`labels.layouts.titles.${layout.valueType}`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(
              `${t('labels.layouts.prefix')} ${layout.prefix}`,
              t('labels.layouts.decimalCount', { count: layout.decimals }),
            )}
          </AppText>
        </Column>
        <Icon icon={ArrowRight2Icon} color="muted" size={16} />
      </Row>
      <LayoutDigits layout={layout} />
    </Card>
  );
}
