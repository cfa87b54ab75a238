import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Returns the height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : insets.bottom;
}
