import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { ROUTES } from '../navigation/routes';
import { reconcileNotifications } from '../store/thunks/notificationThunks';
import { applyNotificationResponse } from '../store/thunks/taskThunks';

/** Reconciles on each return to the foreground, and opens the screen of a tapped notification. */
export function useNotificationEvents(navigationRef, isNavigationReady) {
  const dispatch = useDispatch();
  const { appLifecycle, notifier } = useServices();

  useEffect(
    () => appLifecycle.subscribeToForeground(() => dispatch(reconcileNotifications())),
    [appLifecycle, dispatch],
  );

  useEffect(() => {
    if (!isNavigationReady) return undefined;
    return notifier.subscribeToResponses((response) => {
      const destination = dispatch(applyNotificationResponse(response));
      if (!destination) return;

      const { poolId } = response.data;
      const route = navigationRef.getCurrentRoute();
      if (route.name === ROUTES[destination] && route.params?.poolId === poolId) return;
      // Pushing leaves a half-filled form, possibly of another pool, intact underneath.
      navigationRef.dispatch(StackActions.push(ROUTES[destination], { poolId }));
    });
  }, [dispatch, isNavigationReady, navigationRef, notifier]);
}
