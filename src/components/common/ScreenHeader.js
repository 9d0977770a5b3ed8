import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { sizes, spacing } from '../../../styles';

/** `action` holds the props of the icon button on the right. */
export function ScreenHeader({ title, action }) {
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon="chevron-left"
        size={sizes.marker}
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="title"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        fill
        isCompact
      >
        {title}
      </AppText>
      {action ? <IconButton {...action} /> : <View style={styles.spacer} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm },
  spacer: { width: sizes.touchTarget },
});
