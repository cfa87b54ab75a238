import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { BoxIcon, PercentageSquareIcon } from '../../assets/icons';
import {
  AppText,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../components';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../hooks';
import { TaxRateSheet } from './TaxRateSheet';

export const TaxesScreen = observer(function TaxesScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { profile, settings } = useAppStore();
  const { defaultTaxRate } = profile.business;
  const result = useQuery(settings.taxRates);
  const defaultRateSheet = useDisclosure();
  const usedRateSheet = useDisclosure();

  return (
    <ScreenContainer title={t('settings.taxes')}>
      <ScrollContent onRefresh={result.load}>
        <ListCard>
          <ListRow
            icon={PercentageSquareIcon}
            tone="warning"
            title={t('settings.defaultRate')}
            subtitle={t('settings.defaultRateHelp')}
            value={formatPercent(defaultTaxRate)}
            hasChevron
            onPress={defaultRateSheet.open}
          />
        </ListCard>
        <QueryView result={result} skeleton={<ListSkeleton rowCount={3} />}>
          {usages =>
            usages.length > 0 && (
              <>
                <SectionHeader title={t('settings.ratesInUse')} />
                <ListCard>
                  {usages.map(usage => (
                    <ListRow
                      key={usage.rate}
                      icon={BoxIcon}
                      title={formatPercent(usage.rate)}
                      subtitle={t('common.itemCount', {
                        count: usage.itemCount,
                      })}
                      hasChevron
                      onPress={() => usedRateSheet.openWith(usage)}
                    />
                  ))}
                </ListCard>
              </>
            )
          }
        </QueryView>
        {result.data && (
          <AppText variant="caption" color="muted" align="center">
            {t('settings.taxesHelp')}
          </AppText>
        )}
      </ScrollContent>

      {defaultRateSheet.isOpen && (
        <TaxRateSheet
          title={t('settings.defaultRate')}
          hint={t('settings.defaultRateHelp')}
          rate={defaultTaxRate}
          fieldName="defaultTaxRate"
          onSave={rate => settings.updateBusiness({ defaultTaxRate: rate })}
          onClose={defaultRateSheet.close}
        />
      )}
      {usedRateSheet.isOpen && (
        <TaxRateSheet
          title={t('settings.changeRate', {
            rate: formatPercent(usedRateSheet.value.rate),
          })}
          hint={t('settings.changeRateHelp', {
            count: usedRateSheet.value.itemCount,
          })}
          rate={usedRateSheet.value.rate}
          fieldName="newRate"
          onSave={newRate =>
            settings.replaceTaxRate({
              oldRate: usedRateSheet.value.rate,
              newRate,
            })
          }
          onClose={usedRateSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
