import { useTranslation } from 'react-i18next';

import { useAppStore, useShareCsv } from '../../hooks';

export function usePriceListExport() {
  const { t } = useTranslation();
  const { scales } = useAppStore();
  return useShareCsv(scales.downloadPriceList, t('scales.priceListFileName'));
}
