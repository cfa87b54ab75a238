import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BarcodeIcon,
  CategoryIcon,
  ClipboardTickIcon,
  DocumentUploadIcon,
  ScissorIcon,
  TagIcon,
  TrashIcon,
} from '../../assets/icons';
import { BottomSheet, Column, DividedList, ListRow } from '../../components';
import { ROUTES } from '../../constants/routes';

const CATALOG_TOOLS = [
  { name: 'categories', icon: CategoryIcon, route: ROUTES.CATEGORIES },
  { name: 'bulkPrices', icon: TagIcon, route: ROUTES.BULK_PRICES },
  { name: 'labels', icon: BarcodeIcon, route: ROUTES.LABELS },
  {
    name: 'import',
    icon: DocumentUploadIcon,
    route: ROUTES.IMPORTS,
    params: { kind: 'items' },
  },
];
const STOCK_TOOLS = [
  { name: 'counts', icon: ClipboardTickIcon, route: ROUTES.STOCK_COUNTS },
  { name: 'waste', icon: TrashIcon, route: ROUTES.WASTE },
  { name: 'cutting', icon: ScissorIcon, route: ROUTES.CUTTINGS },
];

export function ItemToolsSheet({ showsCatalogTools, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tools = showsCatalogTools ? CATALOG_TOOLS : STOCK_TOOLS;

  function openTool({ route, params }) {
    onClose();
    navigation.navigate(route, params);
  }

  return (
    <BottomSheet title={t('stock.tools')} onClose={onClose}>
      <Column>
        <DividedList>
          {tools.map(tool => (
            <ListRow
              key={tool.name}
              icon={tool.icon}
              title={t(`stock.toolTitles.${tool.name}`)}
              subtitle={t(`stock.toolHints.${tool.name}`)}
              hasChevron
              onPress={() => openTool(tool)}
            />
          ))}
        </DividedList>
      </Column>
    </BottomSheet>
  );
}
