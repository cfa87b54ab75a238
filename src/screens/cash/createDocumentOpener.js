import { ROUTES } from '../../constants/routes';

/** Returns a handler that opens the document behind a movement or correction, if it has one. */
export function createDocumentOpener(navigation, { kind, refId }) {
  const openSale = () => navigation.push(ROUTES.SALE_DETAIL, { saleId: refId });
  return {
    lateSale: openSale,
    void: openSale,
    paymentReversal: () =>
      navigation.push(ROUTES.TREASURY_PAYMENT, { paymentId: refId }),
  }[kind];
}
