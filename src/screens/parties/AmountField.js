import { useTranslation } from 'react-i18next';

import { MoneyField } from '../../components';
import { getSign } from '../../utils/money';

/** A `MoneyField` whose value is not negative. */
export function AmountField({ validate, ...props }) {
  const { t } = useTranslation();
  return (
    <MoneyField
      validate={value =>
        getSign(value) < 0 ? t('common.notPositive') : validate?.(value)
      }
      {...props}
    />
  );
}
