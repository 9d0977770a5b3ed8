import { usePool } from '../../context/PoolContext';
import { formatProductLabel } from '../../domain/chemistry/products';
import { describeAvoidedKind } from '../../domain/plan/text/describeDose';
import { Button, RadioRow, Sheet } from '../common';
import { getProductIcon } from '../icons';

export function ProductSheet({
  products,
  selectedId,
  avoidedKinds = [],
  onSelect,
  onAddProduct,
  onClose,
}) {
  const { formatter } = usePool();

  function closeAndRun(action) {
    onClose();
    action();
  }

  const footer = (
    <Button
      variant="tonal"
      icon="plus"
      title="Add another product"
      onPress={() => closeAndRun(onAddProduct)}
    />
  );
  return (
    <Sheet title="Which product?" isList footer={footer} onClose={onClose}>
      {products.map((product) => {
        const isAvoided = avoidedKinds.includes(product.kind);
        return (
          <RadioRow
            key={product.id}
            icon={getProductIcon(product)}
            tone={isAvoided ? 'low' : 'primary'}
            title={formatProductLabel(product, formatter)}
            highlight={isAvoided && describeAvoidedKind(product.kind)}
            caption={
              product.isCatalogEntry
                ? 'Not in your inventory'
                : `${formatter.formatQuantity(product)} in stock`
            }
            isChecked={product.id === selectedId}
            onPress={() => closeAndRun(() => onSelect(product))}
          />
        );
      })}
    </Sheet>
  );
}
