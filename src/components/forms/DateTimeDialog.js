import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { useTheme } from '../../hooks/useTheme';
import { Column } from '../base/Stack';
import { Button } from '../controls/Button';
import { BottomSheet } from '../sheets/BottomSheet';

/** Picks a `date` or a `time`: in Android's own dialog, or with an inline picker in a sheet. */
export function DateTimeDialog({
  title,
  mode,
  initialDate,
  onConfirm,
  onClose,
}) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { DateTimePicker } = useDevice();
  const [date, setDate] = useState(initialDate);

  function confirmDate(chosenDate) {
    onClose();
    onConfirm(chosenDate);
  }

  // Android reopens its dialog whenever a handler changes, so the handlers are created once.
  const [dialogHandlers] = useState(() => ({
    onValueChange: (_event, chosenDate) => confirmDate(chosenDate),
    onDismiss: onClose,
    onError: onClose,
  }));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={date}
        is24Hour
        firstDayOfWeek={1}
        {...dialogHandlers}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      footer={
        <Button title={t('common.done')} onPress={() => confirmDate(date)} />
      }
      onClose={onClose}
    >
      <Column align="center">
        <DateTimePicker
          accessibilityLabel={title}
          mode={mode}
          value={date}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={i18n.language === 'es' ? 'es-ES' : 'en-GB'}
          accentColor={colors.primary}
          onValueChange={(_event, chosenDate) => setDate(chosenDate)}
        />
      </Column>
    </BottomSheet>
  );
}
