import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast, SwitchRow } from '../../components';
import { useAppStore, useFormatter } from '../../hooks';

export function MatchTicketsSheet({ selection, item, onDone, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { scales } = useAppStore();
  const { plu, pluItem, ticketId, includeSamePlu, count, total } = selection;
  const canSavePlu = includeSamePlu && !pluItem;
  const [savePlu, setSavePlu] = useState(canSavePlu && !item.plu);

  async function matchTickets() {
    await scales.matchTicket(ticketId, {
      itemId: item.id,
      includeSamePlu,
      savePlu,
    });
    showToast(t('scales.matched', { name: item.name }));
    onDone();
  }

  return (
    <ConfirmSheet
      title={t('scales.matchTitle', { plu, name: item.name })}
      message={t('scales.matchMessage', { count, total: formatMoney(total) })}
      confirmTitle={t('scales.match')}
      variant="primary"
      onConfirm={matchTickets}
      onClose={onClose}
    >
      {canSavePlu && (
        <SwitchRow
          label={t('scales.savePlu', { plu })}
          hint={
            item.plu
              ? t('scales.replacesPlu', { plu: item.plu })
              : t('scales.savePluHelp')
          }
          value={savePlu}
          onChange={setSavePlu}
        />
      )}
    </ConfirmSheet>
  );
}
