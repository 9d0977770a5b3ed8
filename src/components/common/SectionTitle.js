import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../../../styles';

export function SectionTitle({ children }) {
  return (
    <AppText role="heading" variant="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
});
