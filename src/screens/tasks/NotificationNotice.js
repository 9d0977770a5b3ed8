import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/common';
import { selectSession } from '../../store/selectors/recordSelectors';
import { enableNotifications, reconcileNotifications } from '../../store/thunks/notificationThunks';

const PERMISSION_ACTION_TITLES = { denied: 'Open settings', undetermined: 'Allow notifications' };

/** Says why reminders cannot fire. Renders nothing when they can. */
export function NotificationNotice() {
  const dispatch = useDispatch();
  const { notificationPermission, hasSchedulingError } = useSelector(selectSession);
  const actionTitle = PERMISSION_ACTION_TITLES[notificationPermission];

  if (actionTitle) {
    return (
      <Notice
        icon="bell-off-outline"
        text="Notifications are off, so Dipwell cannot remind you."
        action={{ title: actionTitle, onPress: () => dispatch(enableNotifications()) }}
      />
    );
  }
  if (!hasSchedulingError) return null;
  return (
    <Notice
      text="Your reminders are saved, but your phone did not schedule all of them."
      action={{ title: 'Try again', onPress: () => dispatch(reconcileNotifications()) }}
    />
  );
}
