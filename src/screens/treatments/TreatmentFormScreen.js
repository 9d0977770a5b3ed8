import { useWatch } from 'react-hook-form';

import {
  ChoiceField,
  FormScreen,
  FormSection,
  PastTimestampField,
  TextField,
  TileGroup,
} from '../../components/forms';
import { WORK_ICONS } from '../../components/icons';
import { DoseSection } from '../../components/treatments/DoseSection';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { countCharacters } from '../../domain/forms/createFormReader';
import { describeStockout } from '../../domain/inventory/stock';
import { getTaskTitle } from '../../domain/tasks/taskText';
import {
  acceptsProduct,
  createTreatmentValues,
  listTreatmentProducts,
  MAX_NOTES_LENGTH,
  parseTreatmentValues,
} from '../../domain/treatments/treatmentForm';
import { TREATMENT_KINDS } from '../../domain/treatments/treatmentKinds';
import { useDispatchAndClose } from '../../hooks/useDispatchAndClose';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { ROUTES } from '../../navigation/routes';
import { selectPoolChemicals } from '../../store/selectors/recordSelectors';
import { addTreatment, deleteTreatment, updateTreatment } from '../../store/thunks/treatmentThunks';
import { mapKeysToObject } from '../../utils/collections';

const KIND_LABELS = mapKeysToObject(
  Object.keys(TREATMENT_KINDS),
  (kind) => TREATMENT_KINDS[kind].label,
);

export function TreatmentFormScreen({ route }) {
  const dispatchAndClose = useDispatchAndClose();
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const { clock } = useServices();
  const { pool, formatter } = usePool();
  const treatment = useEditedRecord('treatments', route.params.treatmentId);
  const products = listTreatmentProducts(usePoolSelector(selectPoolChemicals), treatment);

  function handleSave(fields) {
    const { shortage, completedTasks = [] } = dispatchAndClose(
      treatment ? updateTreatment(treatment.id, fields) : addTreatment(pool.id, fields),
    );
    if (shortage) showToast(describeStockout(fields.productName, shortage, formatter));
    else if (completedTasks.length > 0)
      showToast(`Saved, and “${getTaskTitle(completedTasks[0])}” is done.`);
    else showToast('Saved to History.');
  }

  const form = useValidatedForm({
    defaultValues: createTreatmentValues({ treatment, products, formatter }),
    parseValues: (formValues) =>
      parseTreatmentValues(formValues, { products, formatter, now: clock.getNow() }),
    onSubmit: handleSave,
  });
  const values = useWatch({ control: form.methods.control });

  const hasRefund = treatment?.chemicalId && treatment.deducted?.quantity > 0;
  const deletion = treatment && {
    title: 'Delete entry',
    question: 'Delete this entry?',
    text: hasRefund
      ? `${formatter.formatQuantity(treatment.deducted)} goes back into stock.`
      : 'It is removed from your history.',
    onConfirm: () => dispatchAndClose(deleteTreatment(treatment.id)),
  };

  return (
    <FormScreen
      title={treatment ? 'Edit entry' : 'Log treatment'}
      form={form}
      saveTitle="Save entry"
      deletion={deletion}
    >
      <FormSection icon="clipboard-check-outline" title="What did you do?">
        <ChoiceField
          name="kind"
          label="Type"
          component={TileGroup}
          options={KIND_LABELS}
          icons={WORK_ICONS}
        />
        {values.kind === 'other' && (
          <TextField
            name="title"
            label="Title"
            hint="A reminder with the same title counts as done."
          />
        )}
      </FormSection>
      {acceptsProduct(values.kind) && (
        <DoseSection
          values={values}
          products={products}
          onChangeValues={form.setValues}
          onAddProduct={() => openScreen(ROUTES.chemicalForm)}
        />
      )}
      <FormSection icon="clock-outline" title="When?">
        <PastTimestampField name="at" />
      </FormSection>
      <FormSection icon="note-text-outline" title="Anything to remember?">
        <TextField
          name="notes"
          label="Notes"
          multiline
          hint={`${countCharacters(values.notes)} of ${MAX_NOTES_LENGTH} characters`}
        />
      </FormSection>
    </FormScreen>
  );
}
