import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { TickCircleIcon } from '../../assets/icons';
import {
  AppText,
  EmptyState,
  PagedList,
  ScreenContainer,
} from '../../components';
import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { ResolvePluFlow } from './ResolvePluFlow';
import { UnmatchedPluRow } from './UnmatchedPluRow';

export const UnmatchedTicketsScreen = observer(
  function UnmatchedTicketsScreen() {
    const { t } = useTranslation();
    const { scales } = useAppStore();
    const result = useQuery(scales.unmatchedPlus);
    const flow = useDisclosure();

    return (
      <ScreenContainer title={t('scales.unmatchedTickets')}>
        <PagedList
          result={result}
          getKey={group => String(group.plu)}
          header={
            result.data?.results.length > 0 && (
              <AppText variant="caption" color="muted">
                {t('scales.unmatchedHelp')}
              </AppText>
            )
          }
          emptyState={
            <EmptyState
              icon={TickCircleIcon}
              tone="success"
              title={t('scales.allMatched')}
              message={t('scales.allMatchedHelp')}
            />
          }
          renderRow={group => (
            <UnmatchedPluRow group={group} onPress={flow.openWith} />
          )}
        />
        {flow.isOpen && (
          <ResolvePluFlow initialGroup={flow.value} onClose={flow.close} />
        )}
      </ScreenContainer>
    );
  },
);
