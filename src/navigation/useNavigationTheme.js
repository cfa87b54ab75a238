import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../hooks';

export function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}
