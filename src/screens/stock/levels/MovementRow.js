import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ArrowRotateLeftIcon,
  ArrowSwapHorizontalIcon,
  ClipboardTickIcon,
  Edit2Icon,
  ScissorIcon,
  ShoppingCartIcon,
  TrashIcon,
  TruckIcon,
} from '../../../assets/icons';
import { ListRow } from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useFormatter } from '../../../hooks';
import { getSign } from '../../../utils/money';
import { getFirstName, joinDetails } from '../../../utils/text';
import { useStockText } from '../useStockText';

const TILES_BY_KIND = {
  sale: { icon: ShoppingCartIcon, tone: 'blue' },
  receipt: { icon: TruckIcon, tone: 'success' },
  adjustment: { icon: Edit2Icon, tone: 'warning' },
  transferOut: { icon: ArrowSwapHorizontalIcon, tone: 'indigo' },
  transferIn: { icon: ArrowSwapHorizontalIcon, tone: 'indigo' },
  cutting: { icon: ScissorIcon, tone: 'danger' },
  waste: { icon: TrashIcon, tone: 'warning' },
  count: { icon: ClipboardTickIcon, tone: 'success' },
};
const REVERSAL_TILE = { icon: ArrowRotateLeftIcon, tone: 'muted' };

const LINKS_BY_DOCUMENT_TYPE = {
  sale: { route: ROUTES.SALE_DETAIL, param: 'saleId' },
  deliveryNote: { route: ROUTES.DELIVERY_NOTE, param: 'deliveryNoteId' },
  transfer: { route: ROUTES.TRANSFER, param: 'transferId' },
  cutting: { route: ROUTES.CUTTING, param: 'cuttingId' },
  stockCount: { route: ROUTES.STOCK_COUNT_REVIEW, param: 'stockCountId' },
  import: { route: ROUTES.IMPORT, param: 'importId' },
};

export function MovementRow({ movement, unit, onOpenWaste }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatDelta } = useStockText();
  const navigation = useNavigation();
  const { documentType, documentNumber, memberName, refId } = movement;

  function openDocument() {
    if (documentType === 'waste') {
      onOpenWaste(refId);
    } else {
      const { route, param } = LINKS_BY_DOCUMENT_TYPE[documentType];
      navigation.navigate(route, { [param]: refId });
    }
  }

  return (
    <ListRow
      {...(TILES_BY_KIND[movement.kind] ?? REVERSAL_TILE)}
      title={
        documentType === 'import' && movement.kind === 'count'
          ? t('stock.importedStock')
          : t(`stock.movementKinds.${movement.kind}`)
      }
      subtitle={joinDetails(
        formatTime(movement.at),
        documentType === 'sale' ? `#${documentNumber}` : documentNumber,
        memberName && getFirstName(memberName),
        movement.reason,
      )}
      value={formatDelta(movement.delta, unit)}
      valueColor={getSign(movement.delta) > 0 ? 'success' : 'text'}
      hasChevron={documentType !== null}
      onPress={documentType ? openDocument : undefined}
    />
  );
}
