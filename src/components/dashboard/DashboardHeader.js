import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { describePool } from '../../domain/pool/poolLabels';
import { AppText, Icon, IconButton, Row, Touchable } from '../common';

export function DashboardHeader({ onOpenPools, onOpenSettings }) {
  const { pool, formatter } = usePool();
  return (
    <Row style={styles.header}>
      <Touchable
        label={`${pool.name}, switch or edit pool`}
        onPress={onOpenPools}
        style={styles.switcher}
      >
        <Row gap="xs">
          <AppText variant="headline" numberOfLines={1} isCompact>
            {pool.name}
          </AppText>
          <Icon name="chevron-down" />
        </Row>
        <AppText variant="caption" color="secondary" isCompact>
          {describePool(pool, formatter)}
        </AppText>
      </Touchable>
      <IconButton icon="cog-outline" label="Settings" onPress={onOpenSettings} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  switcher: { flex: 1 },
});
