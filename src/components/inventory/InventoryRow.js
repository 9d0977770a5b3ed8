import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { formatProductLabel } from '../../domain/chemistry/products';
import { describeDaysLeft } from '../../domain/inventory/estimateDaysLeft';
import { calculateStockLevel } from '../../domain/inventory/neededItems';
import {
  AppText,
  Card,
  IconButton,
  IconCircle,
  ProgressBar,
  Row,
  Stack,
  StatusBadge,
  Touchable,
} from '../common';
import { getProductIcon } from '../icons';

function describeItem({ product, required, shortage }, daysLeft, formatter) {
  const { quantity, lowThreshold, unit } = product;
  const lines = [
    required && `Your plan needs ${formatter.formatQuantity(required)}`,
    shortage && quantity > 0 && `${formatter.formatDose(shortage)} short`,
    !shortage && daysLeft > 0 && describeDaysLeft(daysLeft),
  ].filter(Boolean);
  if (lines.length > 0) return lines.join('\n');
  return lowThreshold > 0
    ? `Low below ${formatter.formatQuantity({ quantity: lowThreshold, unit })}`
    : 'No low-stock level set';
}

export function InventoryRow({ item, daysLeft, onEdit, onRestock }) {
  const { formatter } = usePool();
  const { product, isLow, shortage } = item;
  const title = formatProductLabel(product, formatter);
  const stockText = product.isCatalogEntry ? 'Not owned' : formatter.formatQuantity(product);
  const caption = describeItem(item, daysLeft, formatter);
  const needsPurchase = isLow || Boolean(shortage);

  return (
    <Card padding="none">
      <Row gap="none" style={styles.row}>
        <Touchable
          label={`${title}, ${stockText}${isLow ? ', low' : ''}. ${caption}`}
          onPress={onEdit}
          style={styles.summary}
        >
          <IconCircle icon={getProductIcon(product)} tone={needsPurchase ? 'low' : 'primary'} />
          <Stack fill gap="sm">
            <Row justify="space-between" gap="none" wrap style={styles.heading}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="strong">{stockText}</AppText>
            </Row>
            <ProgressBar
              label={`${title} stock`}
              fraction={calculateStockLevel(item)}
              color={needsPurchase ? 'lowMark' : 'primary'}
            />
            <Row gap="sm">
              <AppText variant="detail" color="secondary" fill isCompact>
                {caption}
              </AppText>
              {isLow && <StatusBadge status="low" />}
            </Row>
          </Stack>
        </Touchable>
        <IconButton
          icon="plus-circle-outline"
          color="primary"
          label={`${product.isCatalogEntry ? 'Add' : 'Restock'} ${product.name}`}
          onPress={onRestock}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.xs,
  },
  heading: { columnGap: spacing.sm },
});
