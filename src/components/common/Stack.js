import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';

/** Lays children out top to bottom. `gap` names a spacing token, or is 'none'. */
export function Stack({ gap = 'md', fill, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap] }, fill && styles.fill, style]} {...viewProps} />;
}

/** Lays children out side by side. */
export function Row({ align = 'center', justify, wrap, style, ...stackProps }) {
  return (
    <Stack
      style={[
        styles.row,
        { alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
