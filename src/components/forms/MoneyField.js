import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { hasWholeCents } from '../../utils/money';
import { DecimalField } from './DecimalField';

export function MoneyField({ validate, ...props }) {
  const { t } = useTranslation();
  const { currencySymbol } = useFormatter();
  return (
    <DecimalField
      suffix={currencySymbol}
      validate={value =>
        hasWholeCents(value) ? validate?.(value) : t('common.tooManyDecimals')
      }
      {...props}
    />
  );
}
