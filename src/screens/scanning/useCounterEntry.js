import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../components';
import { MAX_CART_LINE_COUNT } from '../../constants/limits';
import { useAppStore, useDisclosure, useFormatter } from '../../hooks';
import { isLikelyBarcode } from '../../utils/barcodes';
import { resolveCode } from '../../utils/codeResolution';
import { joinDetails } from '../../utils/text';
import { useScanner } from './useScanner';

/**
 * Adds tapped items and scanned codes to the cart. The camera and a keyboard scanner both call
 * `enterCode`. `CounterEntrySheets` shows the camera and the question that an entry may need.
 */
export function useCounterEntry({ onCameraUnavailable }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const { cart, catalog, profile } = useAppStore();
  const scanner = useScanner({ onUnavailable: onCameraUnavailable });
  // Its value is a result of `resolveCode`.
  const prompt = useDisclosure();

  function openPrompt(resolution) {
    scanner.close();
    prompt.openWith(resolution);
  }

  /** Returns true if the cart changed without a further question. */
  function addToCart({ item, line, barcode }) {
    if (cart.isFull) {
      showErrorToast(t('counter.cartFull', { limit: MAX_CART_LINE_COUNT }));
      return false;
    }
    if (line) {
      cart.addLabelLine(item, { ...line, labelBarcode: barcode });
      return true;
    }
    if (item.unit === 'kg') {
      openPrompt({ type: 'item', item });
      return false;
    }
    cart.addUnit(item);
    return true;
  }

  function describeAddition({ item, line }) {
    return joinDetails(
      t('scanning.itemAdded', { name: item.name }),
      line && formatQuantity(line.quantity, item.unit),
      formatMoney(line?.lineTotal ?? item.price),
    );
  }

  function enterCode(code) {
    const resolution = resolveCode(code, {
      itemIndex: catalog.itemIndex,
      layouts: profile.business.labelLayouts,
    });
    const { type, barcode, item, plu } = resolution;
    if (type === 'item' || type === 'label') {
      // The camera's sheet hides the grid, which otherwise shows the addition.
      if (addToCart(resolution) && scanner.isOpen) {
        showToast(describeAddition(resolution));
      }
    } else if (
      profile.isOwner &&
      (type === 'unknownCode' || type === 'unknownLayout')
    ) {
      openPrompt(resolution);
    } else {
      showErrorToast(
        t(`scanning.codeProblems.${type}`, {
          code: barcode,
          name: item?.name,
          plu,
        }),
      );
    }
  }

  return {
    scanner,
    prompt,
    enterCode,
    enterItem: item => addToCart({ item }),
    /** Returns false for submitted text that is a search rather than a code. */
    isCode: text =>
      Boolean(catalog.itemIndex.findByCode(text)) ||
      (isLikelyBarcode(text) &&
        catalog.itemIndex.searchItems(text).length === 0),
  };
}
