import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Notice, Row } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';

/** Offers the ways to resolve `selection`, below the list of tickets in `children`. */
export function UnmatchedPluSheet({
  selection,
  children,
  onChooseItem,
  onMatch,
  onDismiss,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { plu, count, total, price, pluItem, hasUnitConflict } = selection;

  function openItemForm() {
    navigation.navigate(ROUTES.ITEM_FORM, {
      initialValues: {
        plu: pluItem ? '' : String(plu),
        price: formatDecimalInput(price),
      },
    });
  }

  const choiceAction = { title: t('scales.chooseItem'), onPress: onChooseItem };
  const [mainAction, otherAction] =
    pluItem && !hasUnitConflict
      ? [
          {
            title: t('scales.matchTo', pluItem),
            onPress: () => onMatch(pluItem),
          },
          choiceAction,
        ]
      : [
          choiceAction,
          { title: t('scales.createItem'), onPress: openItemForm },
        ];

  return (
    <BottomSheet
      title={`PLU ${plu}`}
      subtitle={joinDetails(
        t('scales.ticketCount', { count }),
        formatMoney(total),
      )}
      footer={
        <>
          <Button requiresConnection {...mainAction} />
          <Row align="stretch">
            <Button
              variant="secondary"
              flex={1}
              requiresConnection
              {...otherAction}
            />
            <Button
              title={t('scales.dismiss')}
              variant="dangerSecondary"
              flex={1}
              requiresConnection
              onPress={onDismiss}
            />
          </Row>
        </>
      }
      onClose={onClose}
    >
      {hasUnitConflict && (
        <Notice message={t('scales.unitConflictHelp', pluItem)} />
      )}
      {children}
    </BottomSheet>
  );
}
