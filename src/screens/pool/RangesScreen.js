import { AppText, Button, Card, Row } from '../../components/common';
import { FormScreen, NumberField } from '../../components/forms';
import { usePool } from '../../context/PoolContext';
import { PARAMETERS } from '../../domain/chemistry/parameters';
import { getDefaultRanges, getRanges, listRangeParams } from '../../domain/chemistry/ranges';
import { createRangeValues, parseRangeValues } from '../../domain/pool/rangesForm';
import { useDispatchAndClose } from '../../hooks/useDispatchAndClose';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { updatePool } from '../../store/thunks/poolThunks';

export function RangesScreen() {
  const dispatchAndClose = useDispatchAndClose();
  const { pool, formatter } = usePool();
  const defaultRanges = getDefaultRanges(pool);
  const form = useValidatedForm({
    defaultValues: createRangeValues(getRanges(pool), formatter),
    parseValues: (values) => parseRangeValues(values, pool, formatter),
    onSubmit: (customRanges) => dispatchAndClose(updatePool(pool.id, { customRanges })),
  });

  return (
    <FormScreen title="Target ranges" form={form} saveTitle="Save ranges">
      <AppText variant="detail" color="secondary">
        {`For ${pool.name} only. Doses aim for the middle of each range.`}
      </AppText>
      {listRangeParams(pool).map((param) => {
        const { label, unit } = PARAMETERS[param];
        return (
          <Card key={param} gap="sm">
            <Row justify="space-between" gap="xs" wrap>
              <AppText role="heading" variant="strong">
                {label}
              </AppText>
              <AppText
                variant="caption"
                color="secondary"
              >{`Standard ${formatter.formatRange(defaultRanges[param])}`}</AppText>
            </Row>
            <Row gap="sm" align="flex-start">
              <NumberField
                name={`${param}Min`}
                label="Minimum"
                accessibilityLabel={`${label} minimum`}
                suffix={unit}
                fill
              />
              <NumberField
                name={`${param}Max`}
                label="Maximum"
                accessibilityLabel={`${label} maximum`}
                suffix={unit}
                fill
              />
            </Row>
          </Card>
        );
      })}
      <Button
        variant="tonal"
        icon="restore"
        title="Reset to standard"
        onPress={() => form.setValues(createRangeValues(defaultRanges, formatter))}
      />
    </FormScreen>
  );
}
