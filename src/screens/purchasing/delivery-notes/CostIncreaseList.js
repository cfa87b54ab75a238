import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow, SectionHeader } from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useFormatter, usePriceText } from '../../../hooks';
import { calculateMarginPercent } from '../../../models/purchasing/purchaseLines';
import { getSign, subtractMoney } from '../../../utils/money';

/** The costs that a delivery raised. A row opens the item, where its price can be changed. */
export function CostIncreaseList({ increases }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const { formatUnitPrice } = usePriceText();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title={t('purchasing.costIncreaseCount', { count: increases.length })}
      />
      <ListCard>
        {increases.map(
          ({ itemId, name, unit, previousCost, itemCost, price }) => {
            const isBelowCost = getSign(subtractMoney(price, itemCost)) < 0;
            const margin = formatPercent(
              calculateMarginPercent(price, itemCost),
            );
            return (
              <ListRow
                key={itemId}
                title={name}
                subtitle={t('purchasing.sellsAt', {
                  price: formatUnitPrice({ price, unit }),
                })}
                value={`${formatMoney(previousCost)} → ${formatMoney(itemCost)}`}
                badge={
                  <Badge
                    title={
                      isBelowCost
                        ? t('purchasing.belowCost')
                        : t('purchasing.marginLeft', { margin })
                    }
                    tone={isBelowCost ? 'danger' : 'warning'}
                  />
                }
                onPress={() => navigation.push(ROUTES.ITEM_FORM, { itemId })}
              />
            );
          },
        )}
      </ListCard>
    </>
  );
}
