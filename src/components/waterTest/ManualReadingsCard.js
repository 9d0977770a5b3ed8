import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { PARAMETERS } from '../../domain/chemistry/parameters';
import { getRanges } from '../../domain/chemistry/ranges';
import { describeTarget } from '../../domain/chemistry/readingStatus';
import { lowerFirstLetter } from '../../utils/text';
import { Card, Row } from '../common';
import { NumberField } from '../forms';

export function ManualReadingsCard({ params }) {
  const { pool, formatter } = usePool();
  const ranges = getRanges(pool);
  return (
    <Card padding="md">
      <Row gap="none" align="flex-start" wrap style={styles.grid}>
        {params.map((param) => (
          <View key={param} style={styles.cell}>
            <NumberField
              name={param}
              label={PARAMETERS[param].label}
              suffix={PARAMETERS[param].unit}
              hint={`Target: ${lowerFirstLetter(describeTarget(param, ranges, formatter))}`}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  cell: { width: '50%', padding: spacing.xs },
});
