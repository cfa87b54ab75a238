import { ROUTES } from '../../constants/routes';
import { DeliveryNoteFormScreen } from './delivery-notes/DeliveryNoteFormScreen';
import { DeliveryNoteScreen } from './delivery-notes/DeliveryNoteScreen';
import { InvoiceFormScreen } from './invoices/InvoiceFormScreen';
import { InvoiceScreen } from './invoices/InvoiceScreen';
import { PurchasesScreen } from './PurchasesScreen';
import { SupplierDetailScreen } from './suppliers/SupplierDetailScreen';
import { SupplierFormScreen } from './suppliers/SupplierFormScreen';
import { SupplierListScreen } from './suppliers/SupplierListScreen';

export const purchasingScreens = {
  owner: {
    [ROUTES.SUPPLIERS]: SupplierListScreen,
    [ROUTES.SUPPLIER_DETAIL]: SupplierDetailScreen,
    [ROUTES.SUPPLIER_FORM]: SupplierFormScreen,
    [ROUTES.PURCHASES]: PurchasesScreen,
    [ROUTES.DELIVERY_NOTE]: DeliveryNoteScreen,
    [ROUTES.DELIVERY_NOTE_FORM]: DeliveryNoteFormScreen,
    [ROUTES.INVOICE]: InvoiceScreen,
    [ROUTES.INVOICE_FORM]: InvoiceFormScreen,
  },
};
