import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { EnergySheet, OverrideSheet, PeakTariffSheet, TypedHighSheet } from './PumpSheets';
import { SeasonCard } from './SeasonCard';
import {
  AppText,
  Button,
  Card,
  CardRow,
  EmptyState,
  Hint,
  MetricTiles,
  Row,
  Screen,
  SegmentedControl,
} from '../../components/common';
import { DateTimeButton } from '../../components/forms';
import { EnergyCard } from '../../components/pump/EnergyCard';
import { PumpDial } from '../../components/pump/PumpDial';
import { usePool } from '../../context/PoolContext';
import {
  describeTimer,
  explainPumpHours,
  SEASON_LABELS,
  USAGE_LABELS,
} from '../../domain/pump/pumpText';
import { isPoolClosed } from '../../domain/tasks/taskState';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { selectPumpDay } from '../../store/selectors/poolSelectors';
import { updatePool } from '../../store/thunks/poolThunks';
import { updatePumpPlan } from '../../store/thunks/pumpThunks';
import { resumeReminders } from '../../store/thunks/taskThunks';
import { toLocalDate, toTimeOfDay } from '../../utils/dates';

const TITLE = 'Pump schedule';

function listMetrics({ season, source, forecastHighC, turnovers }, formatter) {
  return [
    { label: 'Season', value: SEASON_LABELS[season] },
    {
      label: source === 'typed' ? 'Your high' : 'Forecast high',
      value: source === 'calendar' ? 'None' : formatter.formatTemperature(forecastHighC),
    },
    { label: 'Turnovers', value: `${formatter.formatNumber(turnovers)}×` },
  ];
}

export function PumpScreen() {
  const dispatch = useDispatch();
  const { pool, formatter, now } = usePool();
  const pumpDay = usePoolSelector(selectPumpDay);
  const [sheetName, setSheetName] = useState(null);
  const { date, startTime, usage, overrideHours, recommendedHours } = pumpDay;
  const changePlan = (changes) => dispatch(updatePumpPlan(pool.id, changes));
  const changePool = (changes) => dispatch(updatePool(pool.id, changes));
  const closeSheet = () => setSheetName(null);

  function handleTypedHigh(highC) {
    changePool({ typedHigh: highC === undefined ? undefined : { highC, enteredAt: now } });
  }

  if (isPoolClosed(pool)) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="snowflake"
          title="Closed for winter"
          text="Pump hours and reminders come back when you reopen the pool."
        >
          <Button title="Reopen pool" onPress={() => dispatch(resumeReminders(pool.id))} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={TITLE}>
      <PumpDial pumpDay={pumpDay} />
      {overrideHours !== undefined && (
        <CardRow
          icon="pencil-outline"
          title="Your own hours"
          caption={`Dipwell suggests ${formatter.formatNumber(recommendedHours)} h`}
          control={
            <Button
              variant="pill"
              title="Reset"
              onPress={() => changePlan({ overrideHours: undefined })}
            />
          }
        />
      )}
      <MetricTiles metrics={listMetrics(pumpDay, formatter)} />
      <SeasonCard pumpDay={pumpDay} onTypeHigh={() => setSheetName('typedHigh')} />
      <EnergyCard
        pumpDay={pumpDay}
        onEditEnergy={() => setSheetName('energy')}
        onEditPeakHours={() => setSheetName('peakTariff')}
      />
      <Card>
        <AppText role="heading" variant="strong">
          How much is the pool used?
        </AppText>
        <SegmentedControl
          label="Usage"
          options={USAGE_LABELS}
          value={usage}
          onChange={(value) => changePlan({ usage: value })}
        />
        <AppText variant="detail" color="secondary">
          {explainPumpHours(pumpDay, pool, formatter)}
        </AppText>
        {pool.equipment === 'simple' && (
          <Hint icon="timer-outline" text={describeTimer(pumpDay.runs[0], formatter)} />
        )}
      </Card>
      <Row gap="sm" align="stretch">
        <DateTimeButton
          name="Start time"
          mode="time"
          title={`Start ${formatter.formatTimeOfDay(startTime)}`}
          value={toLocalDate(date, startTime)}
          fill
          onChange={(picked) => changePlan({ startTime: toTimeOfDay(picked) })}
        />
        <Button
          variant="tonal"
          title="Set my hours"
          fill
          onPress={() => setSheetName('override')}
        />
      </Row>

      {sheetName === 'override' && (
        <OverrideSheet
          pumpDay={pumpDay}
          onSave={(hours) => changePlan({ overrideHours: hours })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'typedHigh' && (
        <TypedHighSheet pumpDay={pumpDay} onSave={handleTypedHigh} onClose={closeSheet} />
      )}
      {sheetName === 'energy' && (
        <EnergySheet onSave={(energy) => changePool({ energy })} onClose={closeSheet} />
      )}
      {sheetName === 'peakTariff' && (
        <PeakTariffSheet onSave={(peakTariff) => changePool({ peakTariff })} onClose={closeSheet} />
      )}
    </Screen>
  );
}
