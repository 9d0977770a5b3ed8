import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { TodaySection } from './TodaySection';
import { Screen } from '../../components/common';
import { DashboardHeader } from '../../components/dashboard/DashboardHeader';
import { FirstTestCard } from '../../components/dashboard/FirstTestCard';
import { PoolSwitcherSheet } from '../../components/dashboard/PoolSwitcherSheet';
import { ReadingsGrid } from '../../components/dashboard/ReadingsGrid';
import { Shortcuts } from '../../components/dashboard/Shortcuts';
import { VerdictCard } from '../../components/dashboard/VerdictCard';
import { usePool } from '../../context/PoolContext';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useWeatherRefresh } from '../../hooks/useWeatherRefresh';
import { ROUTES } from '../../navigation/routes';
import { selectPlan, selectSwimVerdict } from '../../store/selectors/poolSelectors';
import { selectPools, selectPoolTests } from '../../store/selectors/recordSelectors';
import { updateSettings } from '../../store/thunks/settingsThunks';

const SHORTCUTS = [
  {
    title: 'Log',
    label: 'Log treatment',
    icon: 'beaker-plus-outline',
    routeName: ROUTES.treatmentForm,
  },
  { title: 'Tasks', icon: 'calendar-check-outline', routeName: ROUTES.tasks },
  { title: 'Inventory', icon: 'package-variant-closed', routeName: ROUTES.inventory },
  { title: 'History', icon: 'chart-line', routeName: ROUTES.history },
];

export function DashboardScreen({ navigation }) {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { pool } = usePool();
  const pools = useSelector(selectPools);
  const tests = usePoolSelector(selectPoolTests);
  const plan = usePoolSelector(selectPlan);
  const verdict = usePoolSelector(selectSwimVerdict);
  const taskActions = useTaskActions();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  useWeatherRefresh();

  function handleSelectPool(currentPoolId) {
    setIsSwitcherOpen(false);
    dispatch(updateSettings({ currentPoolId }));
  }

  function openPoolForm(params) {
    setIsSwitcherOpen(false);
    navigation.navigate(ROUTES.poolForm, params);
  }

  return (
    <Screen
      header={
        <DashboardHeader
          onOpenPools={() => setIsSwitcherOpen(true)}
          onOpenSettings={() => openScreen(ROUTES.settings)}
        />
      }
      floatingAction={{ title: 'New test', onPress: () => openScreen(ROUTES.test) }}
      ignoresTouches={taskActions.isCoolingDown}
    >
      <VerdictCard
        verdict={verdict}
        plan={plan}
        onPress={() => openScreen(plan ? ROUTES.recommendations : ROUTES.test)}
      />
      {plan ? <ReadingsGrid tests={tests} /> : <FirstTestCard />}
      <Shortcuts shortcuts={SHORTCUTS} onOpen={openScreen} />
      <TodaySection taskActions={taskActions} />
      {isSwitcherOpen && (
        <PoolSwitcherSheet
          pools={pools}
          onSelect={handleSelectPool}
          onEdit={() => openPoolForm({ poolId: pool.id })}
          onAdd={() => openPoolForm()}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </Screen>
  );
}
