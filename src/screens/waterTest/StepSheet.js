import { AppText, Sheet } from '../../components/common';
import { ProductSheet } from '../../components/inventory/ProductSheet';
import { usePool } from '../../context/PoolContext';
import { explainDose } from '../../domain/plan/text/explainDose';
import { toDoseQuantity } from '../../domain/units/quantities';
import { QuantitySheet } from '../inventory/QuantitySheet';

/** @param {'product' | 'amount' | 'explanation'} props.name */
export function StepSheet({ name, step, plan, actions, onClose }) {
  const { pool, formatter } = usePool();

  if (name === 'product') {
    return (
      <ProductSheet
        products={step.products}
        selectedId={step.product.id}
        avoidedKinds={step.avoidedKinds}
        onSelect={(product) => actions.handleChooseProduct(step, product)}
        onAddProduct={() => actions.handleAddProduct(step.product)}
        onClose={onClose}
      />
    );
  }
  if (name === 'amount') {
    return (
      <QuantitySheet
        title="How much did you add?"
        label="Amount added"
        hint={`The plan calls for ${formatter.formatDose(step)}. Later steps adjust to what you enter.`}
        saveTitle="Save as done"
        initialValue={toDoseQuantity(step, pool.units)}
        onSubmit={(pouredQuantity) => actions.handleComplete(step, pouredQuantity)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Why this amount?" onClose={onClose}>
      {explainDose(step, { plan, pool, formatter }).map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Sheet>
  );
}
