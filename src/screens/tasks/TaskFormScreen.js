import { useWatch } from 'react-hook-form';

import { CardRow, ChipGroup, Notice, Row, Toggle } from '../../components/common';
import {
  ChoiceField,
  DateInput,
  FormScreen,
  FormSection,
  NumberField,
  TextField,
  TileGroup,
  TimeInput,
} from '../../components/forms';
import { WORK_ICONS } from '../../components/icons';
import { usePool } from '../../context/PoolContext';
import { createTaskValues, listPreviewDates, parseTaskValues } from '../../domain/tasks/taskForm';
import { TASK_KINDS } from '../../domain/tasks/taskText';
import { useDispatchAndClose } from '../../hooks/useDispatchAndClose';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { addTasks, updateTask } from '../../store/thunks/taskThunks';
import { mapKeysToObject } from '../../utils/collections';
import { toDateKey, toLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const KIND_LABELS = mapKeysToObject(Object.keys(TASK_KINDS), (kind) => TASK_KINDS[kind].label);
const INTERVAL_LABELS = {
  1: 'Daily',
  2: '2 days',
  3: '3 days',
  7: 'Weekly',
  14: '2 weeks',
  30: '30 days',
};

export function TaskFormScreen({ route }) {
  const dispatchAndClose = useDispatchAndClose();
  const { pool, formatter, now } = usePool();
  const task = useEditedRecord('tasks', route.params.taskId);
  const parseValues = (formValues) => parseTaskValues(formValues, { task, formatter, now });
  const form = useValidatedForm({
    defaultValues: createTaskValues(task, now),
    parseValues,
    onSubmit: (fields) => dispatchAndClose(task ? updateTask(fields) : addTasks(pool.id, [fields])),
  });
  const values = useWatch({ control: form.methods.control });
  const draftTask = parseValues(values).result;
  const previewDates = draftTask.intervalDays ? listPreviewDates(draftTask, pool, now) : [];
  const previewText = joinDetails(
    ...previewDates.map((dateKey) => formatter.formatDay(toLocalDate(dateKey), now)),
  );

  return (
    <FormScreen
      title={task ? 'Edit reminder' : 'New reminder'}
      form={form}
      saveTitle="Save reminder"
    >
      <FormSection icon="clipboard-check-outline" title="What needs doing?">
        <ChoiceField
          name="kind"
          label="Type"
          component={TileGroup}
          options={KIND_LABELS}
          icons={WORK_ICONS}
        />
        {values.kind === 'other' && <TextField name="title" label="Title" />}
      </FormSection>
      <FormSection icon="repeat" title="How often?">
        <ChipGroup
          label="Common intervals"
          options={INTERVAL_LABELS}
          value={values.intervalDays}
          onChange={(intervalDays) => form.setValues({ intervalDays })}
        />
        <NumberField
          name="intervalDays"
          label="Repeat every"
          suffix="days"
          keyboardType="number-pad"
        />
      </FormSection>
      <FormSection icon="clock-outline" title="When?">
        <Row gap="sm" align="flex-start">
          <ChoiceField
            name="dueDate"
            label={task ? 'Next due' : 'First due'}
            component={DateInput}
            minimumDate={toLocalDate(toDateKey(now))}
          />
          <ChoiceField name="timeOfDay" label="Time of day" component={TimeInput} />
        </Row>
        {previewDates.length > 0 && (
          <Notice tone="primary" icon="calendar-month-outline" text={`Next: ${previewText}`} />
        )}
      </FormSection>
      <CardRow
        icon={values.enabled ? 'bell-ring-outline' : 'bell-off-outline'}
        title="Remind me"
        caption={values.enabled ? 'On' : 'Off: kept, but never due'}
        control={<ChoiceField name="enabled" label="Remind me" component={Toggle} />}
      />
    </FormScreen>
  );
}
