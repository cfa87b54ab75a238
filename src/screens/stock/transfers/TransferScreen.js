import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Edit2Icon } from '../../../assets/icons';
import {
  Button,
  CancellationSheet,
  IconButton,
  ListSkeleton,
  QueryView,
  ScreenContainer,
  ScrollContent,
  showToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAction,
  useAppStore,
  useDisclosure,
  useQuery,
} from '../../../hooks';
import { TransferDetails } from './TransferDetails';

export const TransferScreen = observer(function TransferScreen({
  navigation,
  route,
}) {
  const { transferId } = route.params;
  const { t } = useTranslation();
  const { profile, transfers } = useAppStore();
  const result = useQuery(transfers.detail, transferId);
  const cancellationSheet = useDisclosure();
  const isDraft = result.data?.status === 'draft';
  const isPending = isDraft || result.data?.status === 'sent';
  const storeNames = {
    origin: profile.getStoreName(result.data?.fromStoreId),
    destination: profile.getStoreName(result.data?.toStoreId),
  };
  const sending = useAction(async () => {
    await transfers.sendTransfer(transferId);
    await result.load();
    showToast(t('transfers.sent'));
  });

  const mainButton = isDraft ? (
    <Button
      title={t('transfers.send')}
      isBusy={sending.isRunning}
      requiresConnection
      onPress={sending.run}
    />
  ) : (
    <Button
      title={t('transfers.receive')}
      requiresConnection
      onPress={() =>
        navigation.navigate(ROUTES.TRANSFER_RECEIPT, { transferId })
      }
    />
  );

  return (
    <ScreenContainer
      title={t('transfers.transfer')}
      actions={
        isDraft && (
          <IconButton
            icon={Edit2Icon}
            label={t('transfers.editTransfer')}
            requiresConnection
            onPress={() =>
              navigation.navigate(ROUTES.TRANSFER_FORM, { transferId })
            }
          />
        )
      }
      footer={isPending && mainButton}
    >
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={140} rowCount={3} />}
        >
          {transfer => (
            <TransferDetails transfer={transfer} storeNames={storeNames} />
          )}
        </QueryView>
        {isPending && (
          <Button
            title={t('transfers.cancel')}
            variant="dangerSecondary"
            requiresConnection
            onPress={cancellationSheet.open}
          />
        )}
      </ScrollContent>
      {cancellationSheet.isOpen && (
        <CancellationSheet
          title={t('transfers.cancelTitle', storeNames)}
          message={
            isDraft
              ? t('transfers.cancelDraftHelp')
              : t('transfers.cancelSentHelp', storeNames)
          }
          submitTitle={t('transfers.cancel')}
          successMessage={t('transfers.cancelled')}
          isReasonOptional={isDraft}
          onConfirm={body => transfers.cancelTransfer(transferId, body)}
          onClose={cancellationSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
