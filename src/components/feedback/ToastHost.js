import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { TickCircleIcon, Warning2Icon } from '../../assets/icons';
import { layout } from '../../constants/layout';
import { radii, shadows, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Surface } from '../base/Surface';

const TOAST_RENDERERS = {
  success: ({ text1 }) => (
    <ToastMessage icon={TickCircleIcon} color="banner" message={text1} />
  ),
  error: ({ text1 }) => (
    <ToastMessage icon={Warning2Icon} color="dangerFill" message={text1} />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_RENDERERS}
        topOffset={insets.top + spacing.xs}
        swipeable={false}
      />
    </View>
  );
}

function ToastMessage({ icon, color, message }) {
  return (
    <Surface role="status" color={color} style={styles.toast}>
      <Icon icon={icon} color="onFill" size={20} variant="Bold" />
      <AppText variant="label" color="onFill" style={layout.shrink}>
        {message}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  // The margins keep the header's buttons free while a toast shows.
  host: {
    position: 'absolute',
    top: 0,
    left: 52,
    right: 52,
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
