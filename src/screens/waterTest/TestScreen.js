import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { TEST_SETTINGS } from './testSettings';
import {
  AppText,
  Icon,
  ListRow,
  Notice,
  Row,
  SegmentedControl,
  Sheet,
  Stack,
} from '../../components/common';
import {
  ChoiceField,
  FormScreen,
  FormSection,
  NumberField,
  PastTimestampField,
} from '../../components/forms';
import { DipTimer } from '../../components/waterTest/DipTimer';
import { ManualReadingsCard } from '../../components/waterTest/ManualReadingsCard';
import { PadCard } from '../../components/waterTest/PadCard';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { listMeasuredParams, listVisiblePads } from '../../domain/chemistry/parameters';
import { getRanges } from '../../domain/chemistry/ranges';
import { getReadingStatus, isChlorineMisread } from '../../domain/chemistry/readingStatus';
import { createTestValues, listEnteredParams, parseTestValues } from '../../domain/plan/testForm';
import { MISREAD_MESSAGE } from '../../domain/plan/text/describePlan';
import { TEMPERATURE_MEASURES } from '../../domain/units/measures';
import { useDispatchAndClose } from '../../hooks/useDispatchAndClose';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { ROUTES } from '../../navigation/routes';
import { addTest, deleteTest, updateTest } from '../../store/thunks/testThunks';

const METHOD_LABELS = { strip: 'Match colors', manual: 'Type numbers' };

export function TestScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const dispatchAndClose = useDispatchAndClose();
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const { clock, haptics, wakeLock } = useServices();
  const { pool, formatter, now } = usePool();
  const test = useEditedRecord('tests', route.params.testId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useFocusEffect(wakeLock.acquireLock);

  function handleAdd(fields) {
    const { isBackdated } = dispatch(addTest(pool.id, fields));
    haptics.playSuccess();
    if (isBackdated) {
      showToast('Saved to History. Your plan follows the newer test.');
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.recommendations, { poolId: pool.id });
    }
  }

  const parseValues = (formValues) =>
    parseTestValues(formValues, { test, formatter, now: clock.getNow() });
  const form = useValidatedForm({
    defaultValues: createTestValues(test, formatter),
    parseValues,
    onSubmit: test ? (fields) => dispatchAndClose(updateTest(test.id, fields)) : handleAdd,
  });
  const values = useWatch({ control: form.methods.control });
  const readings = parseValues(values).result;
  const enteredParams = listEnteredParams(values);
  // A hidden pad stays in view while it holds a value.
  const params = [
    ...new Set([...listVisiblePads(pool), ...listMeasuredParams(test ?? {}), ...enteredParams]),
  ];
  const isStrip = values.method === 'strip';

  function handleOpenSetting(routeName) {
    setIsMenuOpen(false);
    openScreen(routeName);
  }

  const footerSummary = (
    <Stack gap="none" fill>
      <AppText
        variant="strong"
        isCompact
      >{`${enteredParams.length} of ${params.length} ${isStrip ? 'pads' : 'readings'}`}</AppText>
      <AppText variant="caption" color="secondary" isCompact>
        {formatter.formatDayTime(values.takenAt ?? now, now)}
      </AppText>
    </Stack>
  );
  const deletion = test && {
    title: 'Delete test',
    question: 'Delete this test?',
    text: 'Its open steps go with it. Doses you poured stay in your history.',
    onConfirm: () => dispatchAndClose(deleteTest(test.id)),
  };

  return (
    <FormScreen
      title={test ? 'Edit test' : 'New test'}
      headerAction={{
        icon: 'tune-variant',
        label: 'Test settings',
        onPress: () => setIsMenuOpen(true),
      }}
      gradient="neutralGradient"
      form={form}
      saveTitle="Save test"
      footerSummary={footerSummary}
      deletion={deletion}
    >
      <ChoiceField
        name="method"
        label="How to enter readings"
        component={SegmentedControl}
        options={METHOD_LABELS}
      />
      {isStrip ? (
        <>
          <Row gap="sm">
            <Icon name="white-balance-sunny" color="low" />
            <AppText variant="caption" color="secondary" fill isCompact>
              Colors are approximate: compare in daylight.
            </AppText>
            <DipTimer />
          </Row>
          {params.map((param) => (
            <PadCard
              key={param}
              param={param}
              value={readings[param]}
              status={getReadingStatus(param, readings, getRanges(pool))}
            />
          ))}
        </>
      ) : (
        <ManualReadingsCard params={params} />
      )}
      {isChlorineMisread(readings) && <Notice text={MISREAD_MESSAGE} />}
      <FormSection icon="clock-outline" title="Details (optional)">
        <PastTimestampField name="takenAt" />
        <NumberField
          name="waterTemp"
          label="Water temperature"
          suffix={TEMPERATURE_MEASURES[pool.units].symbol}
        />
      </FormSection>
      {isMenuOpen && (
        <Sheet title="Test settings" isList onClose={() => setIsMenuOpen(false)}>
          {TEST_SETTINGS.map(({ routeName, ...rowProps }) => (
            <ListRow key={routeName} {...rowProps} onPress={() => handleOpenSetting(routeName)} />
          ))}
        </Sheet>
      )}
    </FormScreen>
  );
}
