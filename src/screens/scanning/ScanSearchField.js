import { useTranslation } from 'react-i18next';

import { BarcodeIcon } from '../../assets/icons';
import { Column, IconButton, Row, SearchField } from '../../components';
import { CameraNotice } from './CameraNotice';

/** A `SearchField` beside the button that opens `scanner`. Typing dismisses a camera notice. */
export function ScanSearchField({
  scanner,
  requiresConnection,
  onChangeText,
  ...searchProps
}) {
  const { t } = useTranslation();

  function changeText(text) {
    if (scanner.problem) {
      scanner.close();
    }
    onChangeText(text);
  }

  return (
    <>
      <Row gap="sm">
        <Column flex={1}>
          {/* The field keeps the focus, so that a keyboard scanner can send the next code. */}
          <SearchField
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={changeText}
            {...searchProps}
          />
        </Column>
        <IconButton
          icon={BarcodeIcon}
          label={t('scanning.scanBarcode')}
          isTinted
          requiresConnection={requiresConnection}
          onPress={scanner.open}
        />
      </Row>
      <CameraNotice scanner={scanner} />
    </>
  );
}
