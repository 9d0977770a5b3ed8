import { StyleSheet } from 'react-native';

import { StockNotice } from './StockNotice';
import { spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { formatProductLabel } from '../../domain/chemistry/products';
import { DOSE_GAP_MINUTES } from '../../domain/plan/scheduleSteps';
import {
  describeCap,
  describePrerequisite,
  describeSideEffects,
  describeTiming,
  describeWaits,
  getDoseInstructions,
  listDoseCautions,
} from '../../domain/plan/text/describeDose';
import { formatKitchenMeasure } from '../../domain/units/formatKitchenMeasure';
import { toDoseQuantity } from '../../domain/units/quantities';
import { AppText, Button, Hint, Icon, Notice, Row, Stack, Touchable } from '../common';

export function DoseDetails({ step, plan, actions }) {
  const { pool, formatter } = usePool();
  const dose = toDoseQuantity(step, pool.units);
  const doseText = formatter.formatQuantity(dose);
  const productLabel = formatProductLabel(step.product, formatter);
  const kitchenMeasure = formatKitchenMeasure(dose);
  const capText = describeCap(step, formatter);
  const sideEffects = describeSideEffects(step, formatter);
  const timing = describeTiming(step, formatter);
  const hasNextDose = plan.steps.some(({ previousDose }) => previousDose === step);
  const isBlocked = step.prerequisite !== undefined;

  return (
    <>
      <Touchable
        label={`${doseText} ${productLabel}, change product`}
        onPress={() => actions.openSheet('product', step)}
      >
        <Row align="baseline" gap="none" wrap style={styles.amount}>
          <AppText variant="display" isCompact>
            {doseText}
          </AppText>
          {kitchenMeasure && (
            <AppText variant="detail" color="secondary">
              {kitchenMeasure}
            </AppText>
          )}
        </Row>
        <Row gap="xs">
          <AppText variant="strong">{productLabel}</AppText>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
      <AppText variant="detail" color="secondary">
        {getDoseInstructions(step)}
      </AppText>
      <Stack gap="sm">
        {capText && <Hint icon="circle-half-full" text={capText} />}
        {hasNextDose && (
          <Hint
            icon="timer-outline"
            text={`Wait ${DOSE_GAP_MINUTES} min before the next product`}
          />
        )}
        <Hint icon="swim" text={describeWaits(step)} />
        {sideEffects && <Hint icon="swap-vertical" text={sideEffects} />}
        <StockNotice
          product={step.product}
          dose={dose}
          onAddProduct={() => actions.handleAddProduct(step.product)}
        />
      </Stack>
      {listDoseCautions(step, { plan, pool, formatter }).map((caution) => (
        <Notice key={caution} icon="information-outline" text={caution} />
      ))}
      {isBlocked && <Notice tone="primary" icon="lock-outline" text={describePrerequisite(step)} />}
      {timing && !isBlocked && <Notice tone="primary" icon="timer-sand" text={timing} />}
      <Stack gap="none" style={styles.actions}>
        <Row gap="sm">
          <Button variant="tonal" title="Skip" onPress={() => actions.handleSkip(step)} />
          <Button
            title="Mark as done"
            fill
            isDisabled={isBlocked}
            onPress={() => actions.handleComplete(step, dose)}
          />
        </Row>
        <Row justify="space-between">
          <Button
            variant="text"
            title="Change amount"
            isDisabled={isBlocked}
            onPress={() => actions.openSheet('amount', step)}
          />
          <Button
            variant="text"
            title="Why this amount?"
            onPress={() => actions.openSheet('explanation', step)}
          />
        </Row>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { columnGap: spacing.sm },
  actions: { marginBottom: -spacing.md },
});
