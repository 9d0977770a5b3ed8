import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PoolScope } from './PoolScope';
import { ROUTES } from './routes';
import { useTheme } from '../context/ThemeContext';
import { useNotificationEvents } from '../hooks/useNotificationEvents';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ChemicalFormScreen } from '../screens/inventory/ChemicalFormScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { PoolFormScreen } from '../screens/pool/PoolFormScreen';
import { RangesScreen } from '../screens/pool/RangesScreen';
import { WelcomeScreen } from '../screens/pool/WelcomeScreen';
import { PumpScreen } from '../screens/pump/PumpScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TaskFormScreen } from '../screens/tasks/TaskFormScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TreatmentFormScreen } from '../screens/treatments/TreatmentFormScreen';
import { RecommendationsScreen } from '../screens/waterTest/RecommendationsScreen';
import { StripLayoutScreen } from '../screens/waterTest/StripLayoutScreen';
import { TestScreen } from '../screens/waterTest/TestScreen';
import { selectPools } from '../store/selectors/recordSelectors';

const Stack = createNativeStackNavigator();

function renderPoolScope({ route, children }) {
  return <PoolScope poolId={route.params?.poolId}>{children}</PoolScope>;
}

export function AppNavigator() {
  const theme = useTheme();
  const hasPools = useSelector((state) => selectPools(state).length > 0);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useNotificationEvents(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasPools ? (
          <Stack.Group screenLayout={renderPoolScope}>
            <Stack.Screen name={ROUTES.dashboard} component={DashboardScreen} />
            <Stack.Screen name={ROUTES.test} component={TestScreen} />
            <Stack.Screen name={ROUTES.stripLayout} component={StripLayoutScreen} />
            <Stack.Screen name={ROUTES.ranges} component={RangesScreen} />
            <Stack.Screen name={ROUTES.recommendations} component={RecommendationsScreen} />
            <Stack.Screen name={ROUTES.treatmentForm} component={TreatmentFormScreen} />
            <Stack.Screen name={ROUTES.pump} component={PumpScreen} />
            {/* On iOS 26 a swipe anywhere goes back, which would take the rows' swipe to complete. */}
            <Stack.Screen
              name={ROUTES.tasks}
              component={TasksScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name={ROUTES.taskForm} component={TaskFormScreen} />
            <Stack.Screen name={ROUTES.inventory} component={InventoryScreen} />
            <Stack.Screen name={ROUTES.chemicalForm} component={ChemicalFormScreen} />
            <Stack.Screen name={ROUTES.history} component={HistoryScreen} />
            <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name={ROUTES.welcome} component={WelcomeScreen} />
        )}
        {/* The key closes the form when the first pool is added or the last one is deleted. */}
        <Stack.Screen
          name={ROUTES.poolForm}
          component={PoolFormScreen}
          navigationKey={String(hasPools)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
