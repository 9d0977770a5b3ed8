import {
  convertPoolValues,
  estimateTypicalFlow,
  getFieldMeasure,
} from '../../domain/pool/poolForm';
import { EQUIPMENT_LABELS } from '../../domain/pool/poolLabels';
import { FLOW_MEASURES } from '../../domain/units/measures';
import { mapKeysToObject } from '../../utils/collections';
import { Button, SegmentedControl } from '../common';
import { ChoiceField, FormSection, NumberField, TileGroup } from '../forms';

const FLOW_UNIT_LABELS = mapKeysToObject(Object.keys(FLOW_MEASURES), (unit) => unit);
const EQUIPMENT_ICONS = { simple: 'timer-outline', smart: 'cellphone-wireless' };

export function PoolPumpSection({ values, volumeL, formatter, onChangeValues }) {
  const measure = getFieldMeasure('flow', values);
  const typicalMeasure = { ...measure, decimalCount: 0 };
  const typicalFlowLpm = estimateTypicalFlow({ install: values.install, volumeL });
  return (
    <FormSection icon="pump" title="How fast is the pump?">
      <SegmentedControl
        label="Flow unit"
        options={FLOW_UNIT_LABELS}
        value={values.flowUnit}
        onChange={(flowUnit) => onChangeValues(convertPoolValues(values, { flowUnit }, formatter))}
      />
      <NumberField
        name="flow"
        label="Pump flow"
        suffix={measure.symbol}
        hint="Look on the pump’s label, on the filter’s plate or in the manual."
      />
      <Button
        variant="pill"
        title={`Not sure? Start with ${formatter.formatMeasure(typicalFlowLpm, typicalMeasure)}`}
        onPress={() =>
          onChangeValues({ flow: formatter.formatInput(typicalFlowLpm, typicalMeasure) })
        }
      />
      <ChoiceField
        name="equipment"
        label="Equipment"
        component={TileGroup}
        options={EQUIPMENT_LABELS}
        icons={EQUIPMENT_ICONS}
      />
    </FormSection>
  );
}
