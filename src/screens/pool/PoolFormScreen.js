import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { FormScreen, FormSection, TextField } from '../../components/forms';
import { PoolLocationSection } from '../../components/pool/PoolLocationSection';
import { PoolPumpSection } from '../../components/pool/PoolPumpSection';
import { PoolSizeSection } from '../../components/pool/PoolSizeSection';
import { PoolTypeSections } from '../../components/pool/PoolTypeSections';
import { convertPoolValues, createPoolValues, parsePoolValues } from '../../domain/pool/poolForm';
import { DEFAULT_FLOW_UNITS } from '../../domain/units/measures';
import { useDefaultUnits } from '../../hooks/useDefaultUnits';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { poolDeleted } from '../../store/actions';
import { addPool, updatePool } from '../../store/thunks/poolThunks';

export function PoolFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const pool = useEditedRecord('pools', route.params?.poolId);
  const formatter = useFormatter(useDefaultUnits());

  function handleSave(fields) {
    navigation.goBack();
    dispatch(pool ? updatePool(pool.id, fields) : addPool(fields));
  }

  function handleDelete() {
    navigation.popToTop();
    dispatch(poolDeleted(pool.id));
  }

  const form = useValidatedForm({
    defaultValues: createPoolValues(pool, formatter),
    parseValues: (formValues) => parsePoolValues(formValues, formatter),
    onSubmit: handleSave,
  });
  const values = useWatch({ control: form.methods.control });
  const { volumeL } = parsePoolValues(values, formatter).result;

  function handleUnitsChange(units) {
    if (units === values.units) return;
    form.setValues(
      convertPoolValues(values, { units, flowUnit: DEFAULT_FLOW_UNITS[units] }, formatter),
    );
  }

  function handleInstallChange(install) {
    // Above-ground pools have a liner, and plaster's range would call for needless calcium.
    const hasLiner = install === 'aboveground' && values.surface === 'plaster';
    form.setValues({ install, surface: hasLiner ? 'vinyl' : values.surface });
  }

  const deletion = pool && {
    title: 'Delete pool',
    question: `Delete “${pool.name}”?`,
    text: 'Its tests, treatments, reminders and chemicals are deleted too. This cannot be undone.',
    onConfirm: handleDelete,
  };

  return (
    <FormScreen
      title={pool ? 'Edit pool' : 'New pool'}
      form={form}
      saveTitle="Save pool"
      deletion={deletion}
    >
      <FormSection icon="tag-outline" title="What do you call it?">
        <TextField name="name" label="Pool name" autoCapitalize="words" />
      </FormSection>
      <PoolTypeSections onInstallChange={handleInstallChange} />
      <PoolSizeSection
        values={values}
        volumeL={volumeL}
        formatter={formatter}
        onUnitsChange={handleUnitsChange}
      />
      <PoolPumpSection
        values={values}
        volumeL={volumeL}
        formatter={formatter}
        onChangeValues={form.setValues}
      />
      <PoolLocationSection formatter={formatter} onChangeValues={form.setValues} />
    </FormScreen>
  );
}
