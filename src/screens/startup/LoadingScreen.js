import { ActivityIndicator } from 'react-native';

import { AppText, Screen } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';

export function LoadingScreen() {
  const { colors } = useTheme();
  return (
    <Screen isCentered>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      <AppText color="secondary" align="center">
        Opening your pool log…
      </AppText>
    </Screen>
  );
}
