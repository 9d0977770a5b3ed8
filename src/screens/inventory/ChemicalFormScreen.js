import { useWatch } from 'react-hook-form';

import { Row } from '../../components/common';
import {
  ChoiceField,
  FormScreen,
  FormSection,
  NumberField,
  TextField,
  TileGroup,
  UnitField,
} from '../../components/forms';
import { PRODUCT_TYPE_ICONS } from '../../components/icons';
import { usePool } from '../../context/PoolContext';
import { PRODUCT_TYPES } from '../../domain/chemistry/productTypes';
import {
  changeChemicalType,
  changeChemicalUnit,
  createChemicalValues,
  parseChemicalValues,
} from '../../domain/inventory/chemicalForm';
import { useDispatchAndClose } from '../../hooks/useDispatchAndClose';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { deleteChemical, saveChemical } from '../../store/thunks/chemicalThunks';
import { findById } from '../../utils/collections';

const TYPE_LABELS = Object.fromEntries(PRODUCT_TYPES.map(({ id, name }) => [id, name]));

export function ChemicalFormScreen({ route }) {
  const { chemicalId, template } = route.params;
  const dispatchAndClose = useDispatchAndClose();
  const { pool, formatter } = usePool();
  const chemical = useEditedRecord('chemicals', chemicalId);
  const form = useValidatedForm({
    defaultValues: createChemicalValues({ chemical, template, formatter }),
    parseValues: (formValues) => parseChemicalValues(formValues, { chemical, formatter }),
    onSubmit: (fields) => dispatchAndClose(saveChemical({ poolId: pool.id, chemicalId, fields })),
  });
  const values = useWatch({ control: form.methods.control });
  const type = findById(PRODUCT_TYPES, values.typeId);

  const deletion = chemical && {
    title: 'Delete chemical',
    question: `Delete “${chemical.name}”?`,
    text: 'Doses you logged with it stay in your history.',
    onConfirm: () => dispatchAndClose(deleteChemical(chemical.id)),
  };

  return (
    <FormScreen
      title={chemical ? 'Edit chemical' : 'New chemical'}
      form={form}
      saveTitle="Save chemical"
      deletion={deletion}
    >
      <FormSection icon="flask-outline" title="What kind is it?">
        <ChoiceField
          name="typeId"
          label="Kind"
          component={TileGroup}
          options={TYPE_LABELS}
          icons={PRODUCT_TYPE_ICONS}
          onChange={(typeId) => form.setValues(changeChemicalType(values, typeId, formatter))}
        />
      </FormSection>
      <FormSection icon="tag-outline" title="What does the label say?">
        <TextField
          name="name"
          label="Name"
          hint={type.aliases && `Also sold as ${type.aliases}.`}
        />
        <NumberField
          name="strengthPct"
          label={type.param ? 'Strength' : 'Strength (optional)'}
          suffix="%"
          hint={
            type.param &&
            `Doses follow this. Look for “${type.param === 'fc' ? 'available chlorine' : 'active ingredient'}”.`
          }
        />
      </FormSection>
      <FormSection icon="package-variant-closed" title="How much do you have?">
        <UnitField
          baseUnit={type.baseUnit}
          onChange={(unit) =>
            form.setValues(changeChemicalUnit(values, unit, { chemical, formatter }))
          }
        />
        <Row gap="sm" align="flex-start">
          <NumberField name="quantity" label="In stock" suffix={values.unit} fill />
          <NumberField
            name="lowThreshold"
            label="Low below"
            suffix={values.unit}
            hint="Optional"
            fill
          />
        </Row>
      </FormSection>
    </FormScreen>
  );
}
