import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { QuantitySheet } from './QuantitySheet';
import { EmptyState, Screen, SegmentedControl } from '../../components/common';
import { InventoryRow } from '../../components/inventory/InventoryRow';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { estimateDaysLeft } from '../../domain/inventory/estimateDaysLeft';
import { formatShoppingList } from '../../domain/inventory/neededItems';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { ROUTES } from '../../navigation/routes';
import { selectInventoryItems } from '../../store/selectors/poolSelectors';
import { selectPoolTreatments } from '../../store/selectors/recordSelectors';
import { restockChemical } from '../../store/thunks/chemicalThunks';
import { lowerFirstLetter } from '../../utils/text';

const EMPTY_STATES = {
  all: {
    icon: 'package-variant-closed',
    title: 'No chemicals yet',
    text: 'Add what is on your shelf. Doses then match your products, and stock counts down by itself.',
  },
  needed: {
    icon: 'cart-check',
    tone: 'ok',
    title: 'Nothing needed',
    text: 'Products show up here when they run low or your plan calls for them.',
  },
};

export function InventoryScreen({ route }) {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { files } = useServices();
  const { pool, formatter, now } = usePool();
  const items = usePoolSelector(selectInventoryItems);
  const treatments = usePoolSelector(selectPoolTreatments);
  const { runAction } = useAsyncAction('The list could not be shared. Try again.');
  const [filter, setFilter] = useState(route.params.filter ?? 'all');
  const [restockedChemical, setRestockedChemical] = useState(null);

  const itemsByFilter = {
    all: items.filter(({ product }) => !product.isCatalogEntry),
    needed: items.filter(({ isNeeded }) => isNeeded),
  };
  const filterLabels = {
    all: `All (${itemsByFilter.all.length})`,
    needed: `Needed (${itemsByFilter.needed.length})`,
  };

  function openForm(product) {
    openScreen(
      ROUTES.chemicalForm,
      product.isCatalogEntry ? { template: product } : { chemicalId: product.id },
    );
  }

  function handleShare() {
    runAction(() => files.shareText(formatShoppingList(pool, itemsByFilter.needed, formatter)));
  }

  return (
    <Screen
      title="Inventory"
      headerAction={
        itemsByFilter.needed.length > 0 && {
          icon: 'share-variant-outline',
          label: 'Share shopping list',
          onPress: handleShare,
        }
      }
      floatingAction={{ title: 'Add chemical', onPress: () => openScreen(ROUTES.chemicalForm) }}
    >
      <SegmentedControl label="Show" options={filterLabels} value={filter} onChange={setFilter} />
      {itemsByFilter[filter].length === 0 && <EmptyState {...EMPTY_STATES[filter]} />}
      {itemsByFilter[filter].map((item) => (
        <InventoryRow
          key={item.product.id}
          item={item}
          daysLeft={estimateDaysLeft(item.product, treatments, now)}
          onEdit={() => openForm(item.product)}
          onRestock={() =>
            item.product.isCatalogEntry
              ? openForm(item.product)
              : setRestockedChemical(item.product)
          }
        />
      ))}
      {restockedChemical && (
        <QuantitySheet
          title={`Restock ${lowerFirstLetter(restockedChemical.name)}`}
          label="Amount bought"
          hint={`You have ${formatter.formatQuantity(restockedChemical)} now.`}
          saveTitle="Add to stock"
          initialValue={{ unit: restockedChemical.unit }}
          onSubmit={(quantity) => dispatch(restockChemical(restockedChemical.id, quantity))}
          onClose={() => setRestockedChemical(null)}
        />
      )}
    </Screen>
  );
}
