import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { ListRow, SegmentedControl } from '../common';

export function ChoiceRow({ icon, title, ...controlProps }) {
  return (
    <View>
      <ListRow icon={icon} title={title} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
