import { getFieldMeasure } from '../../domain/pool/poolForm';
import { SHAPE_LABELS, UNIT_SYSTEM_LABELS } from '../../domain/pool/poolLabels';
import { Notice, Row, SegmentedControl } from '../common';
import { ChoiceField, FormSection, NumberField, TileGroup } from '../forms';

const SIZE_MODE_LABELS = { volume: 'Volume', dimensions: 'Dimensions' };
const SHAPE_ICONS = {
  rectangle: 'rectangle-outline',
  round: 'circle-outline',
  oval: 'ellipse-outline',
};

export function PoolSizeSection({ values, volumeL, formatter, onUnitsChange }) {
  const volumeMeasure = getFieldMeasure('volume', values);
  const suffix = getFieldMeasure('length', values).symbol;
  const isRound = values.shape === 'round';
  return (
    <FormSection icon="ruler" title="How big is it?">
      <SegmentedControl
        label="Units"
        options={UNIT_SYSTEM_LABELS}
        value={values.units}
        onChange={onUnitsChange}
      />
      <ChoiceField
        name="sizeMode"
        label="Enter the size as"
        component={SegmentedControl}
        options={SIZE_MODE_LABELS}
      />
      {values.sizeMode === 'volume' ? (
        <NumberField
          name="volume"
          label="Water volume"
          suffix={volumeMeasure.symbol}
          hint="Every dose depends on this. If you are not sure, use Dimensions."
        />
      ) : (
        <>
          <ChoiceField
            name="shape"
            label="Shape"
            component={TileGroup}
            options={SHAPE_LABELS}
            icons={SHAPE_ICONS}
          />
          <Row gap="sm" align="flex-start">
            <NumberField
              name="length"
              label={isRound ? 'Diameter' : 'Length'}
              suffix={suffix}
              fill
            />
            {!isRound && <NumberField name="width" label="Width" suffix={suffix} fill />}
          </Row>
          <NumberField
            name="depth"
            label="Average depth"
            suffix={suffix}
            hint="Measure the water, not the wall: shallow end plus deep end, halved."
          />
          {volumeL !== undefined && (
            <Notice
              tone="primary"
              icon="waves"
              text={`Holds ${formatter.formatMeasure(volumeL, volumeMeasure)}`}
            />
          )}
        </>
      )}
    </FormSection>
  );
}
