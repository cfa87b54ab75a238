import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components';
import { useAction, useAppStore, useDisclosure } from '../../hooks';
import { isLikelyBarcode } from '../../utils/barcodes';
import { resolveCode } from '../../utils/codeResolution';
import { createItemIndex } from '../../utils/itemIndex';
import { ScannerSheet } from './ScannerSheet';
import { ScanSearchField } from './ScanSearchField';
import { UnknownCodeSheet } from './UnknownCodeSheet';
import { useScanner } from './useScanner';

const EMPTY_INDEX = createItemIndex([]);
// A PLU or a short barcode. It may also be part of a name, so it is not reported when unknown.
const SHORT_CODE_PATTERN = /^(?=.*\d)[!-~]{1,7}$/;

/**
 * An owner's item search that also takes codes from the camera or a keyboard scanner. The server
 * resolves them, because a document may list items that the current store does not sell.
 * `onNavigate` runs before the item form opens for an unknown code.
 */
export function ItemLookupField({
  storeId,
  value,
  onChangeText,
  onSelect,
  onNavigate,
}) {
  const { t } = useTranslation();
  const { labels, profile } = useAppStore();
  const inputRef = useRef(null);
  const scanner = useScanner({
    onUnavailable: () => inputRef.current?.focus(),
  });
  const unknownCodeSheet = useDisclosure();

  function reportUnknownCode(code) {
    const layouts = profile.business.labelLayouts;
    const { type, barcode, plu } = resolveCode(code, {
      itemIndex: EMPTY_INDEX,
      layouts,
    });
    onChangeText('');
    if (type === 'unknownCode' || type === 'unknownLayout') {
      unknownCodeSheet.openWith(barcode);
    } else {
      showErrorToast(
        t(`scanning.codeProblems.${type}`, { code: barcode, plu }),
      );
    }
  }

  const lookup = useAction(async (code, { isScanned }) => {
    const item = await labels.findItemByCode({ code, storeId });
    // The input is gone if the sheet was closed during the request.
    if (!inputRef.current) {
      return;
    }
    if (item) {
      onSelect(item);
    } else if (isScanned) {
      reportUnknownCode(code);
    }
  });

  function handleScan(code) {
    scanner.close();
    lookup.run(code, { isScanned: true });
  }

  // A keyboard scanner types faster than state updates, so the text comes from the event.
  function submitSearch({ nativeEvent }) {
    const text = nativeEvent.text.trim();
    if (isLikelyBarcode(text)) {
      lookup.run(text, { isScanned: true });
      return;
    }
    inputRef.current.blur();
    if (SHORT_CODE_PATTERN.test(text)) {
      lookup.run(text, { isScanned: false });
    }
  }

  return (
    <>
      <ScanSearchField
        ref={inputRef}
        scanner={scanner}
        placeholder={t('items.searchPlaceholder')}
        value={value}
        requiresConnection
        onChangeText={onChangeText}
        onSubmitEditing={submitSearch}
      />
      {scanner.isOpen && <ScannerSheet scanner={scanner} onScan={handleScan} />}
      {unknownCodeSheet.isOpen && (
        <UnknownCodeSheet
          barcode={unknownCodeSheet.value}
          onNavigate={onNavigate}
          onClose={unknownCodeSheet.close}
        />
      )}
    </>
  );
}
