import { ROUTES } from '../../constants/routes';
import { DeliveryNoteFormScreen } from './DeliveryNoteFormScreen';
import { DeliveryNoteScreen } from './DeliveryNoteScreen';
import { InvoiceFormScreen } from './InvoiceFormScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { PurchasesScreen } from './PurchasesScreen';
import { SupplierDetailScreen } from './SupplierDetailScreen';
import { SupplierFormScreen } from './SupplierFormScreen';
import { SupplierListScreen } from './SupplierListScreen';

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
