import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import * as icons from '../../assets/icons';
import { Row } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { QueueLink } from '../queue/QueueLink';
import { MenuLink, MenuSection } from './Menu';
import { Shortcut } from './Shortcut';

export const OwnerMenu = observer(function OwnerMenu() {
  const { t } = useTranslation();
  const subtitles = useSubtitles();

  return (
    <>
      <Row gap="sm" align="stretch">
        <Shortcut
          icon={icons.Wallet3Icon}
          gradient="green"
          title={t('cash.title')}
          route={ROUTES.CASH}
        />
        <Shortcut
          icon={icons.ChartIcon}
          gradient="blue"
          title={t('settings.menu.reports')}
          route={ROUTES.REPORTS}
        />
        <Shortcut
          icon={icons.TruckFastIcon}
          gradient="indigo"
          title={t('settings.menu.delivery')}
          route={ROUTES.DELIVERY_NOTE_FORM}
        />
        <Shortcut
          icon={icons.BarcodeIcon}
          gradient="red"
          title={t('settings.menu.labels')}
          route={ROUTES.LABELS}
        />
      </Row>
      <MenuSection title={t('settings.money')}>
        <MenuLink
          icon={icons.Bag2Icon}
          tone="indigo"
          title={t('settings.menu.suppliers')}
          subtitle={subtitles?.suppliers}
          route={ROUTES.SUPPLIERS}
        />
        <MenuLink
          icon={icons.DocumentTextIcon}
          tone="warning"
          title={t('settings.menu.purchases')}
          subtitle={subtitles?.purchases}
          route={ROUTES.PURCHASES}
        />
        <MenuLink
          icon={icons.Profile2UserIcon}
          tone="success"
          title={t('settings.menu.customers')}
          subtitle={subtitles?.customers}
          route={ROUTES.CUSTOMERS}
        />
        <MenuLink
          icon={icons.BankIcon}
          title={t('settings.menu.treasury')}
          subtitle={t('settings.menuDetails.treasury')}
          route={ROUTES.TREASURY}
        />
      </MenuSection>
      <MenuSection title={t('settings.menu.team')}>
        <MenuLink
          icon={icons.PeopleIcon}
          title={t('settings.menu.employees')}
          subtitle={subtitles?.employees}
          route={ROUTES.EMPLOYEES}
        />
        <MenuLink
          icon={icons.CalendarIcon}
          tone="warning"
          title={t('settings.menu.leaveRequests')}
          subtitle={subtitles?.leaveRequests}
          route={ROUTES.LEAVE_REQUESTS}
        />
        <MenuLink
          icon={icons.ClockIcon}
          tone="indigo"
          title={t('settings.menu.myTime')}
          subtitle={t('settings.menuDetails.myTime')}
          route={ROUTES.MY_TIME}
        />
      </MenuSection>
      <MenuSection title={t('settings.menu.backRoom')}>
        <MenuLink
          icon={icons.ScissorIcon}
          tone="danger"
          title={t('settings.menu.cutting')}
          subtitle={t('settings.menuDetails.cutting')}
          route={ROUTES.CUTTINGS}
        />
        <MenuLink
          icon={icons.TrashIcon}
          tone="warning"
          title={t('settings.menu.waste')}
          subtitle={t('settings.menuDetails.waste')}
          route={ROUTES.WASTE}
        />
        <MenuLink
          icon={icons.ClipboardTickIcon}
          tone="success"
          title={t('settings.menu.stockCounts')}
          subtitle={t('settings.menuDetails.stockCounts')}
          route={ROUTES.STOCK_COUNTS}
        />
        <MenuLink
          icon={icons.TagIcon}
          title={t('settings.menu.bulkPrices')}
          subtitle={t('settings.menuDetails.bulkPrices')}
          route={ROUTES.BULK_PRICES}
        />
      </MenuSection>
      <MenuSection title={t('settings.menu.data')}>
        <MenuLink
          icon={icons.Warning2Icon}
          tone="warning"
          title={t('settings.menu.review')}
          subtitle={subtitles?.review}
          route={ROUTES.REVIEW}
        />
        <MenuLink
          icon={icons.WeightMeterIcon}
          tone="indigo"
          title={t('settings.menu.scales')}
          subtitle={t('settings.menuDetails.scales')}
          route={ROUTES.SCALES}
        />
        <MenuLink
          icon={icons.DocumentUploadIcon}
          tone="success"
          title={t('settings.menu.imports')}
          subtitle={t('settings.menuDetails.imports')}
          route={ROUTES.IMPORTS}
        />
        <MenuLink
          icon={icons.DocumentDownloadIcon}
          title={t('settings.menu.exports')}
          subtitle={t('settings.menuDetails.exports')}
          route={ROUTES.EXPORTS}
        />
        <QueueLink />
      </MenuSection>
    </>
  );
});

function useSubtitles() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const overview = useQuery(useAppStore().review.overview).data;
  return (
    overview && {
      suppliers: t('settings.menuDetails.suppliers', {
        amount: formatMoney(overview.supplierBalance),
      }),
      purchases: t('settings.menuDetails.purchases', {
        count: overview.reviewCounts.overdueInvoices,
      }),
      customers: t('settings.menuDetails.customers', {
        amount: formatMoney(overview.customerBalance),
      }),
      employees: t('settings.menuDetails.employees', {
        count: overview.clockedInCount,
      }),
      leaveRequests: t('settings.menuDetails.review', {
        count: overview.reviewCounts.pendingLeave,
      }),
      review: t('settings.menuDetails.review', { count: overview.reviewCount }),
    }
  );
}
