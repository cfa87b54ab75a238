import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { TickCircleIcon } from '../../assets/icons';
import {
  AppText,
  Column,
  DividedList,
  Icon,
  LinkButton,
  ListRow,
  ListSkeleton,
  QueryView,
} from '../../components';
import { useAppStore, useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { useTicketCalculationText } from './useTicketCalculationText';
import { useTicketTimeText } from './useTicketTimeText';

/** Lists one PLU's tickets. Of several, a tap selects one and a second tap selects all again. */
export const UnmatchedTicketList = observer(function UnmatchedTicketList({
  result,
  selectedId,
  onSelect,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatTicketTime = useTicketTimeText();
  const formatCalculation = useTicketCalculationText();
  const { profile } = useAppStore();
  const isSelectable = result.data?.results.length > 1;

  function renderTicket(ticket) {
    const isSelected = ticket.id === selectedId;
    const store = profile.activeStores.find(({ id }) => id === ticket.storeId);
    const selectionProps = isSelectable && {
      role: 'checkbox',
      'aria-checked': isSelected,
      onPress: () => onSelect(isSelected ? null : ticket),
    };
    return (
      <ListRow
        key={ticket.id}
        title={formatCalculation(ticket)}
        titleColor={isSelected ? 'blue' : 'text'}
        subtitle={joinDetails(
          formatTicketTime(ticket),
          store?.name,
          ticket.terminalRef,
        )}
        value={formatMoney(ticket.total)}
        trailing={
          isSelected && (
            <Icon icon={TickCircleIcon} color="primary" variant="Bold" />
          )
        }
        {...selectionProps}
      />
    );
  }

  return (
    <QueryView result={result} skeleton={<ListSkeleton rowCount={2} />}>
      {({ results, nextCursor }) => (
        <Column>
          <DividedList>{results.map(renderTicket)}</DividedList>
          {nextCursor && (
            <LinkButton
              title={t('common.loadMore')}
              isDisabled={result.isLoadingMore}
              onPress={result.loadMore}
            />
          )}
          {isSelectable && (
            <AppText variant="caption" color="muted">
              {t('scales.selectTicketHelp')}
            </AppText>
          )}
        </Column>
      )}
    </QueryView>
  );
});
