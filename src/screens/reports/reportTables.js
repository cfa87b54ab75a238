import {
  CardIcon,
  CategoryIcon,
  PercentageSquareIcon,
  TagIcon,
  TrashIcon,
} from '../../assets/icons';
import {
  PaymentMethodReport,
  TaxReport,
  WasteReport,
} from './BreakdownReports';
import { LineReport } from './LineReport';

/** The reports with a screen of their own, by the name of their query in `ReportStore`. */
export const REPORT_TABLES = {
  items: { icon: TagIcon, tone: 'blue', Content: LineReport },
  categories: { icon: CategoryIcon, tone: 'indigo', Content: LineReport },
  paymentMethods: {
    icon: CardIcon,
    tone: 'success',
    Content: PaymentMethodReport,
  },
  taxes: { icon: PercentageSquareIcon, tone: 'warning', Content: TaxReport },
  waste: { icon: TrashIcon, tone: 'danger', Content: WasteReport },
};
