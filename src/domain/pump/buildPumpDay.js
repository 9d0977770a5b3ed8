import { calculateEnergyCost } from './calculateEnergyCost';
import { calculatePumpHours, calculateTurnovers } from './calculatePumpHours';
import { getForecastHigh } from './forecast';
import { getSeason } from './getSeason';
import { schedulePumpRuns } from './schedulePumpRuns';
import { toDateKey } from '../../utils/dates';

const DEFAULT_START_TIME = '09:00';

/** Usage and start time carry over from the latest PumpPlan; an override lasts only its day. */
export function buildPumpDay({ pool, latestPumpPlan, weatherCache, now }) {
  const date = toDateKey(now);
  const { usage = 'normal', startTime = DEFAULT_START_TIME } = latestPumpPlan ?? {};
  const record = latestPumpPlan?.date === date ? latestPumpPlan : undefined;
  const forecast = getForecastHigh({ pool, weatherCache, now });
  const season = getSeason({ forecastHighC: forecast.forecastHighC, date, lat: pool.lat });
  const recommendedHours = calculatePumpHours({ ...pool, season, usage });
  const hours = record?.overrideHours ?? recommendedHours;
  const peakTariff = pool.equipment === 'smart' ? pool.peakTariff : undefined;

  return {
    ...forecast,
    recordId: record?.id,
    date,
    usage,
    startTime,
    season,
    turnovers: calculateTurnovers({ season, usage }),
    recommendedHours,
    overrideHours: record?.overrideHours,
    hours,
    peakTariff,
    runs: schedulePumpRuns({ startTime, hours, peakTariff }),
    cost: pool.energy && calculateEnergyCost({ energy: pool.energy, peakTariff, startTime, hours }),
  };
}
