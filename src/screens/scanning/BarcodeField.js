import { useTranslation } from 'react-i18next';

import { BarcodeIcon } from '../../assets/icons';
import { IconButton, TextField } from '../../components';
import { normalizeBarcode } from '../../utils/barcodes';
import { CameraNotice } from './CameraNotice';
import { ScannerSheet } from './ScannerSheet';
import { useScanner } from './useScanner';

/** A `TextField` that the camera can fill. */
export function BarcodeField({ form, name, ...fieldProps }) {
  const { t } = useTranslation();
  const scanner = useScanner({ onUnavailable: () => form.setFocus(name) });

  function fillField(code) {
    scanner.close();
    form.setValue(name, normalizeBarcode(code), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <TextField
        form={form}
        name={name}
        autoCapitalize="none"
        autoCorrect={false}
        accessory={
          <IconButton
            icon={BarcodeIcon}
            label={t('scanning.scanBarcode')}
            color="blue"
            onPress={scanner.open}
          />
        }
        {...fieldProps}
      />
      <CameraNotice scanner={scanner} />
      {scanner.isOpen && <ScannerSheet scanner={scanner} onScan={fillField} />}
    </>
  );
}
