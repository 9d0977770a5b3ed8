import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { AppNavigator } from './AppNavigator';
import { themes } from '../../styles';
import { ErrorBoundary, ToastProvider } from '../components/common';
import { BannerContext } from '../context/BannerContext';
import { ThemeContext } from '../context/ThemeContext';
import { useWriteRetry } from '../hooks/useWriteRetry';
import { LoadingScreen } from '../screens/startup/LoadingScreen';
import { RecoveryScreen } from '../screens/startup/RecoveryScreen';
import { WriteErrorBanner } from '../screens/startup/WriteErrorBanner';
import { selectSession, selectSettings } from '../store/selectors/recordSelectors';

/** Applies the theme, and shows the app only once its data has loaded. */
export function AppShell({ onRetryLoad }) {
  const loadStatus = useSelector((state) => selectSession(state).loadStatus);
  const hasWriteError = useSelector((state) => selectSession(state).hasWriteError);
  const appearance = useSelector((state) => selectSettings(state).appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const hasLoadError = loadStatus !== 'loading' && loadStatus !== 'ready';
  useWriteRetry(hasWriteError);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <ToastProvider>
          <BannerContext value={hasWriteError ? <WriteErrorBanner /> : null}>
            <ErrorBoundary>
              {loadStatus === 'loading' && <LoadingScreen />}
              {loadStatus === 'ready' && <AppNavigator />}
              {hasLoadError && <RecoveryScreen loadStatus={loadStatus} onRetry={onRetryLoad} />}
            </ErrorBoundary>
          </BannerContext>
        </ToastProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
