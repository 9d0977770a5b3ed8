import { usePool } from '../../context/PoolContext';
import { describePool } from '../../domain/pool/poolLabels';
import { Button, RadioRow, Row, Sheet } from '../common';

export function PoolSwitcherSheet({ pools, onSelect, onEdit, onAdd, onClose }) {
  const { pool: currentPool, formatter } = usePool();
  const footer = (
    <Row gap="sm">
      <Button variant="tonal" title="Edit pool" fill onPress={onEdit} />
      <Button variant="tonal" title="Add a pool" fill onPress={onAdd} />
    </Row>
  );
  return (
    <Sheet title="Your pools" isList footer={footer} onClose={onClose}>
      {pools.map((pool) => (
        <RadioRow
          key={pool.id}
          icon="pool"
          title={pool.name}
          caption={describePool(pool, formatter)}
          isChecked={pool.id === currentPool.id}
          onPress={() => onSelect(pool.id)}
        />
      ))}
    </Sheet>
  );
}
