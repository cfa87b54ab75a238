import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';
import { useAppStore, useDisclosure, useFormatter } from '../../hooks';
import { ExceedsTillNotice } from '../cash/ExceedsTillNotice';
import { OpenTillSheet } from '../cash/OpenTillSheet';

export const NO_TILL = 'none';

/** A cash payment's `cashSessionId`. If this store's till is closed, it can be opened from here. */
export const TillField = observer(function TillField({
  form,
  direction,
  openSessions,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { profile } = useAppStore();
  const openTillSheet = useDisclosure();
  const { amount, cashSessionId } = form.watch();
  const session = openSessions.find(({ id }) => id === cashSessionId);
  const isTillClosed = !openSessions.some(
    ({ storeId }) => storeId === profile.currentStore.id,
  );

  return (
    <>
      <SelectField
        form={form}
        name="cashSessionId"
        label={t('treasury.till')}
        hint={openSessions.length === 0 && t('treasury.noOpenTill')}
        options={[
          ...openSessions.map(({ id, storeId, expected }) => ({
            value: id,
            label: profile.getStoreName(storeId),
            description: t('treasury.inTill', {
              amount: formatMoney(expected),
            }),
          })),
          {
            value: NO_TILL,
            label: t(`treasury.directions.${direction}.noTill`),
            description: t('treasury.noTillHelp'),
          },
        ]}
        createTitle={t('cash.openTill')}
        onCreate={isTillClosed ? openTillSheet.open : undefined}
      />
      {direction === 'supplierPayment' && session && (
        <ExceedsTillNotice session={session} amountText={amount} />
      )}
      {openTillSheet.isOpen && (
        <OpenTillSheet
          store={profile.currentStore}
          // An unedited field follows the form's default, which is this store's open session.
          onOpened={() => form.resetField('cashSessionId')}
          onClose={openTillSheet.close}
        />
      )}
    </>
  );
});
