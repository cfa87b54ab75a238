import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { TimerPauseIcon, TimerStartIcon } from '../../assets/icons';
import {
  AppText,
  Card,
  Chip,
  Column,
  GradientFill,
  Icon,
  Notice,
  Row,
  Surface,
  Touchable,
} from '../../components';
import { radii, sizes, spacing } from '../../constants/theme';
import {
  useAction,
  useAppStore,
  useDisclosure,
  useFormatter,
  useNow,
} from '../../hooks';
import { waitForDelay } from '../../utils/timers';
import { isOverdue } from '../../utils/workTime';
import { StorePickerSheet } from '../settings/StorePickerSheet';
import { ClockStatusBadge } from './ClockStatusBadge';
import { HourTotals } from './HourTotals';

const BUTTON_SIZE = 168;
// Offline the button toggles at once, so the second tap of a double tap would undo the first.
const DEBOUNCE_MS = 800;

export const ClockCard = observer(function ClockCard() {
  const { t } = useTranslation();
  const { clock, profile } = useAppStore();
  const now = useNow();
  const storeSheet = useDisclosure();
  const { openEntry } = clock;
  const storeName = profile.currentStore.name;

  return (
    <>
      <Card gap="md" style={styles.card}>
        <Column gap="sm" align="center">
          <Row gap="sm" justify="center" style={styles.status}>
            <ClockStatusBadge openEntry={openEntry} />
            {!openEntry && profile.activeStores.length > 1 && (
              <Chip
                title={storeName}
                label={`${t('common.store')}: ${storeName}`}
                hasMenu
                onPress={storeSheet.open}
              />
            )}
          </Row>
          <ClockButton isClockedIn={Boolean(openEntry)} />
        </Column>
        <HourTotals totals={clock.getTotals(now)} />
      </Card>
      {openEntry && isOverdue(openEntry, now) && (
        <Notice message={t('timeEntries.overdueHelp')} />
      )}
      {storeSheet.isOpen && <StorePickerSheet onClose={storeSheet.close} />}
    </>
  );
});

// The status badge confirms the tap. A toast would cover the offline banner and its count.
function ClockButton({ isClockedIn }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { clock } = useAppStore();
  const clocking = useAction(async () => {
    const time = formatTime(Date.now());
    if (isClockedIn) {
      await clock.clockOut();
      AccessibilityInfo.announceForAccessibility(
        t('timeEntries.clockedOutAt', { time }),
      );
    } else {
      await clock.clockIn();
      AccessibilityInfo.announceForAccessibility(
        t('timeEntries.clockedInAt', { time }),
      );
    }
    await waitForDelay(DEBOUNCE_MS);
  });

  return (
    <Surface color="blueTint" style={styles.ring}>
      <Touchable
        aria-busy={clocking.isRunning}
        color="primaryFill"
        isDisabled={clocking.isRunning}
        onPress={clocking.run}
        style={styles.button}
      >
        <GradientFill borderRadius={radii.pill} />
        <Icon
          icon={isClockedIn ? TimerPauseIcon : TimerStartIcon}
          color="onFill"
          size={44}
          variant="Bold"
        />
        <AppText variant="title" color="onFill" align="center">
          {isClockedIn ? t('timeEntries.clockOut') : t('timeEntries.clockIn')}
        </AppText>
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  status: {
    minHeight: sizes.touchTarget + spacing.xs,
    alignSelf: 'stretch',
    alignContent: 'center',
    flexWrap: 'wrap',
  },
  ring: { padding: spacing.md, borderRadius: radii.pill },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
