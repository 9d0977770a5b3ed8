import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, sizes, spacing } from '../../../styles';
import { ToastContext } from '../../context/ToastContext';

const TOAST_DURATION_MS = 6000;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, action) => {
    // A new key restarts the timer.
    setToast((previousToast) => ({ key: (previousToast?.key ?? 0) + 1, message, action }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          duration={TOAST_DURATION_MS}
          action={toast.action && { ...toast.action, contentStyle: styles.action }}
          onDismiss={() => setToast(null)}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Clears the floating button and pinned footers.
  wrapper: { bottom: sizes.floatingButton + spacing.xl },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.control },
  action: { minHeight: sizes.touchTarget },
});
