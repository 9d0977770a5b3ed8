import { Row } from '../../components/common';
import { ChoiceField, FieldError, FormSheet, NumberField, TimeInput } from '../../components/forms';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { TYPED_HIGH_LIFETIME_DAYS } from '../../domain/pump/forecast';
import {
  parseEnergyValues,
  parseOverrideValues,
  parsePeakTariffValues,
  parseTypedHighValues,
} from '../../domain/pump/pumpForms';
import { TEMPERATURE_MEASURES } from '../../domain/units/measures';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/** Edits one optional value. `onSave` receives undefined when the owner removes it. */
function OptionalValueSheet({
  title,
  hasValue,
  defaultValues,
  parseValues,
  onSave,
  onClose,
  children,
}) {
  const { formatter } = usePool();

  function handleSave(value) {
    onSave(value);
    onClose();
  }

  const form = useValidatedForm({
    defaultValues,
    parseValues: (values) => parseValues(values, formatter),
    onSubmit: handleSave,
  });
  return (
    <FormSheet
      form={form}
      title={title}
      onRemove={hasValue ? () => handleSave(undefined) : undefined}
      onClose={onClose}
    >
      {children}
    </FormSheet>
  );
}

export function OverrideSheet({ pumpDay, ...sheetProps }) {
  const { formatter } = usePool();
  return (
    <OptionalValueSheet
      title="Set my hours"
      defaultValues={{ hours: formatter.formatInput(pumpDay.hours) }}
      parseValues={parseOverrideValues}
      {...sheetProps}
    >
      <NumberField
        name="hours"
        label="Hours today"
        suffix="h"
        hint={`Dipwell suggests ${formatter.formatNumber(pumpDay.recommendedHours)} h. Your figure lasts for today.`}
        autoFocus
        selectTextOnFocus
      />
    </OptionalValueSheet>
  );
}

export function TypedHighSheet({ pumpDay, ...sheetProps }) {
  const { pool, formatter } = usePool();
  const measure = TEMPERATURE_MEASURES[pool.units];
  const hasValue = pumpDay.source === 'typed';
  const high = hasValue ? formatter.formatInput(pumpDay.forecastHighC, measure) : '';
  return (
    <OptionalValueSheet
      title="This week’s high"
      hasValue={hasValue}
      defaultValues={{ high }}
      parseValues={parseTypedHighValues}
      {...sheetProps}
    >
      <NumberField
        name="high"
        label="Typical daily high"
        suffix={measure.symbol}
        hint={`Take it from any forecast. It sets the season for ${TYPED_HIGH_LIFETIME_DAYS} days.`}
        isSigned
        autoFocus
      />
    </OptionalValueSheet>
  );
}

export function EnergySheet(sheetProps) {
  const {
    pool: { energy },
    formatter,
  } = usePool();
  const { currencyCode } = useServices().region;
  const defaultValues = {
    pumpWatts: formatter.formatInput(energy?.pumpWatts),
    pricePerKwh: formatter.formatInput(energy?.pricePerKwh),
    formerHours: formatter.formatInput(energy?.formerHours),
  };
  return (
    <OptionalValueSheet
      title="Energy cost"
      hasValue={energy !== undefined}
      defaultValues={defaultValues}
      parseValues={parseEnergyValues}
      {...sheetProps}
    >
      <NumberField
        name="pumpWatts"
        label="Pump power"
        suffix="W"
        hint="On the motor’s plate, or volts × amps."
      />
      <NumberField
        name="pricePerKwh"
        label="Price per kWh"
        suffix={currencyCode}
        hint={`On your power bill. Enter 15 cents as ${formatter.formatNumber(0.15)}.`}
      />
      <NumberField
        name="formerHours"
        label="Former hours a day"
        suffix="h"
        hint="Optional. Shows what you save."
      />
    </OptionalValueSheet>
  );
}

export function PeakTariffSheet(sheetProps) {
  const {
    pool: { peakTariff },
    formatter,
  } = usePool();
  const { currencyCode } = useServices().region;
  const { startTime = '16:00', endTime = '21:00', pricePerKwh } = peakTariff ?? {};
  const defaultValues = { startTime, endTime, pricePerKwh: formatter.formatInput(pricePerKwh) };
  return (
    <OptionalValueSheet
      title="Peak-price hours"
      hasValue={peakTariff !== undefined}
      defaultValues={defaultValues}
      parseValues={parsePeakTariffValues}
      {...sheetProps}
    >
      <Row gap="sm" align="flex-start">
        <ChoiceField name="startTime" label="From" component={TimeInput} />
        <ChoiceField name="endTime" label="Until" component={TimeInput} />
      </Row>
      <FieldError name="endTime" />
      <NumberField
        name="pricePerKwh"
        label="Peak price per kWh"
        suffix={currencyCode}
        hint="Optional. Shows what the schedule saves."
      />
    </OptionalValueSheet>
  );
}
