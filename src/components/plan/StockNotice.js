import { sizes } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { calculateShortage } from '../../domain/inventory/stock';
import { AppText, Button, Hint, Icon, Notice, Row } from '../common';

const INVENTORY_ICON = 'package-variant-closed';

export function StockNotice({ product, dose, onAddProduct }) {
  const { formatter } = usePool();
  if (product.isCatalogEntry) {
    return (
      <Row gap="sm">
        <Icon name={INVENTORY_ICON} color="secondary" size={sizes.smallIcon} />
        <AppText variant="detail" color="secondary" fill>
          Not in your inventory
        </AppText>
        <Button
          variant="pill"
          icon="plus"
          title="Add it"
          label={`Add ${product.name} to inventory`}
          onPress={onAddProduct}
        />
      </Row>
    );
  }

  const shortage = calculateShortage(product, dose);
  const stockText = `You have ${formatter.formatQuantity(product)}`;
  if (!shortage) return <Hint icon={INVENTORY_ICON} text={stockText} />;
  return <Notice text={`${stockText}, ${formatter.formatDose(shortage)} short`} />;
}
