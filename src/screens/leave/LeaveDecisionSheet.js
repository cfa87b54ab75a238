import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TickCircleIcon } from '../../assets/icons';
import {
  BottomSheet,
  Button,
  Column,
  DiscardSheet,
  DividedList,
  Divider,
  Notice,
  Row,
  SectionHeader,
  showToast,
  Skeleton,
  SkeletonBlock,
  TextField,
} from '../../components';
import { useAppForm, useAppStore, useDisclosure, useQuery } from '../../hooks';
import { LeaveRow } from './LeaveRow';
import { LeaveSummary } from './LeaveSummary';

export const LeaveDecisionSheet = observer(function LeaveDecisionSheet({
  request,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { leave } = useAppStore();
  const overlapping = useQuery(leave.activeRequests, {
    from: request.from,
    to: request.to,
  });
  const discardSheet = useDisclosure();
  const decisionRef = useRef(null);
  const form = useAppForm({
    defaultValues: { reviewerComment: '' },
    async onSubmit({ reviewerComment }) {
      const { status } = await leave.decideRequest(
        request.id,
        decisionRef.current,
        { reviewerComment: reviewerComment.trim() || null },
      );
      showToast(t(`leave.decided.${status}`));
      onClose();
    },
  });

  function renderButton(decision, variant) {
    const isBusy = form.isSubmitting && decisionRef.current === decision;
    return (
      <Button
        title={t(`leave.decisions.${decision}`)}
        variant={variant}
        flex={1}
        isBusy={isBusy}
        isDisabled={form.isSubmitting && !isBusy}
        requiresConnection
        onPress={() => {
          decisionRef.current = decision;
          form.submit();
        }}
      />
    );
  }

  return (
    <>
      <BottomSheet
        footer={
          <>
            {form.submitError && (
              <Notice tone="danger" message={form.submitError} />
            )}
            <Row align="stretch">
              {renderButton('reject', 'dangerSecondary')}
              {renderButton('approve', 'primary')}
            </Row>
          </>
        }
        onClose={form.isDirty ? discardSheet.open : onClose}
        {...sheetProps}
      >
        <LeaveSummary request={request} />
        <Divider />
        <OtherAbsences request={request} result={overlapping} />
        <TextField
          form={form}
          name="reviewerComment"
          label={t('leave.comment')}
          isOptional
          onSubmitEditing={Keyboard.dismiss}
        />
      </BottomSheet>
      {discardSheet.isOpen && (
        <DiscardSheet onDiscard={onClose} onClose={discardSheet.close} />
      )}
    </>
  );
});

function OtherAbsences({ request, result }) {
  const { t } = useTranslation();

  if (!result.data) {
    return result.error ? (
      <Notice
        tone="danger"
        message={t('leave.othersUnknown')}
        onPress={result.load}
      />
    ) : (
      <Skeleton>
        <SkeletonBlock height={44} />
      </Skeleton>
    );
  }
  const others = result.data.filter(({ id }) => id !== request.id);
  if (others.length === 0) {
    return (
      <Notice
        tone="success"
        icon={TickCircleIcon}
        message={t('leave.nobodyElseAway')}
      />
    );
  }
  return (
    <Column>
      <SectionHeader title={t('leave.alsoAway')} />
      <DividedList>
        {others.map(other => (
          <LeaveRow key={other.id} request={other} showsMember />
        ))}
      </DividedList>
    </Column>
  );
}
