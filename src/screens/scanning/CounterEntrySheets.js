import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter } from '../../hooks';
import { AddWeightSheet } from '../counter/AddWeightSheet';
import { ScannerSheet } from './ScannerSheet';
import { UnknownCodeSheet } from './UnknownCodeSheet';
import { UnknownLayoutSheet } from './UnknownLayoutSheet';

/** The open sheet of a `useCounterEntry`, if any. */
export const CounterEntrySheets = observer(function CounterEntrySheets({
  entry,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { cart } = useAppStore();
  const { scanner, prompt, enterCode } = entry;
  const { type, item, barcode } = prompt.value ?? {};

  function openPayment() {
    scanner.close();
    navigation.navigate(ROUTES.PAYMENT);
  }

  return (
    <>
      {scanner.isOpen && (
        <ScannerSheet
          scanner={scanner}
          footer={
            <Button
              title={`${t('counter.charge')} ${formatMoney(cart.total)}`}
              isDisabled={cart.isEmpty}
              onPress={openPayment}
            />
          }
          onScan={enterCode}
        />
      )}
      {type === 'item' && <AddWeightSheet item={item} onClose={prompt.close} />}
      {type === 'unknownCode' && (
        <UnknownCodeSheet
          barcode={barcode}
          message={t('scanning.unknownInStore', { code: barcode })}
          onClose={prompt.close}
        />
      )}
      {type === 'unknownLayout' && (
        <UnknownLayoutSheet
          key={barcode}
          barcode={barcode}
          onSaved={() => enterCode(barcode)}
          onClose={prompt.close}
        />
      )}
    </>
  );
});
