import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  CancellationSheet,
  ListCard,
  ListRow,
  ListSkeleton,
  Notice,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  usePriceText,
  useQuery,
} from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { FIGURE_CARD_HEIGHT } from '../StockFigureCard';
import { CuttingFigures } from './CuttingFigures';

export const CuttingScreen = observer(function CuttingScreen({
  navigation,
  route,
}) {
  const { cuttingId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { cuttings, profile } = useAppStore();
  const result = useQuery(cuttings.detail, cuttingId);
  const cancellationSheet = useDisclosure();
  const cutting = result.data;

  return (
    <ScreenContainer
      title={cutting?.name ?? t('cutting.title')}
      subtitle={cutting && formatDateTime(cutting.at)}
      footer={
        cutting && (
          <Button
            title={t('cutting.cutAgain')}
            requiresConnection
            onPress={() =>
              navigation.replace(ROUTES.CUTTING_FORM, {
                itemId: cutting.itemId,
              })
            }
          />
        )
      }
    >
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={FIGURE_CARD_HEIGHT} />}
        >
          {() => (
            <>
              {cutting.status === 'cancelled' && (
                <Notice
                  message={t('cutting.cancelledOn', {
                    date: formatDateTime(cutting.cancelledAt),
                    reason: cutting.cancelReason,
                  })}
                />
              )}
              <CuttingFigures cutting={cutting} />
              <SectionHeader title={t('cutting.costsOfCuts')} />
              <ListCard>
                {cutting.lines.map(line => (
                  <CutRow key={line.itemId} line={line} />
                ))}
              </ListCard>
              <AppText variant="caption" color="muted" align="center">
                {joinDetails(
                  profile.getStoreName(cutting.storeId),
                  cutting.memberName,
                )}
              </AppText>
              {cutting.status === 'confirmed' && (
                <Button
                  title={t('cutting.cancel')}
                  variant="dangerSecondary"
                  requiresConnection
                  onPress={cancellationSheet.open}
                />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
      {cancellationSheet.isOpen && (
        <CancellationSheet
          title={t('cutting.cancelTitle', { name: cutting.name })}
          message={t('cutting.cancelHelp')}
          submitTitle={t('cutting.cancel')}
          successMessage={t('cutting.cancelled')}
          onConfirm={body => cuttings.cancelCutting(cuttingId, body)}
          onClose={cancellationSheet.close}
        />
      )}
    </ScreenContainer>
  );
});

function CutRow({ line }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const { formatUnitPrice } = usePriceText();

  return (
    <ListRow
      title={line.name}
      subtitle={joinDetails(
        formatQuantity(line.quantity, 'kg'),
        formatMoney(line.costShare),
      )}
      value={formatUnitPrice({ price: line.cost, unit: 'kg' })}
      badge={
        <AppText variant="caption" color="muted">
          {t('cutting.previousCost', { cost: formatMoney(line.previousCost) })}
        </AppText>
      }
    />
  );
}
