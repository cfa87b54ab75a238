import { ROUTES } from '../../constants/routes';
import { StockCountListScreen } from './counts/StockCountListScreen';
import { StockCountReviewScreen } from './counts/StockCountReviewScreen';
import { StockCountScreen } from './counts/StockCountScreen';
import { CuttingFormScreen } from './cuttings/CuttingFormScreen';
import { CuttingListScreen } from './cuttings/CuttingListScreen';
import { CuttingScreen } from './cuttings/CuttingScreen';
import { ItemStockScreen } from './levels/ItemStockScreen';
import { TransferFormScreen } from './transfers/TransferFormScreen';
import { TransferReceiptScreen } from './transfers/TransferReceiptScreen';
import { TransferScreen } from './transfers/TransferScreen';
import { WasteScreen } from './waste/WasteScreen';

export const stockScreens = {
  owner: {
    [ROUTES.ITEM_STOCK]: ItemStockScreen,
    [ROUTES.TRANSFER]: TransferScreen,
    [ROUTES.TRANSFER_FORM]: TransferFormScreen,
    [ROUTES.TRANSFER_RECEIPT]: TransferReceiptScreen,
    [ROUTES.CUTTINGS]: CuttingListScreen,
    [ROUTES.CUTTING]: CuttingScreen,
    [ROUTES.CUTTING_FORM]: CuttingFormScreen,
    [ROUTES.WASTE]: WasteScreen,
    [ROUTES.STOCK_COUNTS]: StockCountListScreen,
    [ROUTES.STOCK_COUNT]: StockCountScreen,
    [ROUTES.STOCK_COUNT_REVIEW]: StockCountReviewScreen,
  },
};
