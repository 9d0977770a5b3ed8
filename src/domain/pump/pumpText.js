import {
  calculateTurnoverHours,
  MAX_PUMP_HOURS,
  MIN_PUMP_HOURS,
  SEASON_TURNOVERS,
  USAGE_TURNOVERS,
} from './calculatePumpHours';
import { TYPED_HIGH_LIFETIME_DAYS } from './forecast';
import { calculatePeakHours } from './schedulePumpRuns';
import { MINUTES_PER_DAY, MS_PER_DAY, shiftTimestamp } from '../../utils/dates';
import { formatList } from '../../utils/text';
import { FLOW_MEASURES, getFlowUnit } from '../units/measures';

export const SEASON_LABELS = { winter: 'Winter', cool: 'Cool', mild: 'Mild', summer: 'Summer' };
export const USAGE_LABELS = { light: 'Light', normal: 'Normal', heavy: 'Heavy' };

function formatMinute(minute, formatter) {
  const minuteOfDay = minute % MINUTES_PER_DAY;
  return formatter.formatTimeOfDay(`${Math.floor(minuteOfDay / 60)}:${minuteOfDay % 60}`);
}

export function formatRun({ startMinute, endMinute }, formatter) {
  if (endMinute - startMinute === MINUTES_PER_DAY) return 'All day';
  const suffix = endMinute > MINUTES_PER_DAY ? ' next day' : '';
  return `${formatMinute(startMinute, formatter)} – ${formatMinute(endMinute, formatter)}${suffix}`;
}

export function formatRuns(runs, formatter) {
  return formatList(runs.map((run) => formatRun(run, formatter)));
}

function formatTurnovers(turnovers, formatter) {
  return `${formatter.formatNumber(turnovers)} ${turnovers === 1 ? 'turnover' : 'turnovers'}`;
}

export function explainPumpHours({ season, usage, turnovers, recommendedHours }, pool, formatter) {
  const { formatNumber } = formatter;
  const turnoverHours = calculateTurnoverHours(pool);
  const flowText = formatter.formatMeasure(pool.pumpFlowLpm, FLOW_MEASURES[getFlowUnit(pool)]);
  const usageTurnovers = USAGE_TURNOVERS[usage];
  const usageVerb = usageTurnovers > 0 ? 'adds' : 'takes off';
  const usageText =
    usageTurnovers === 0
      ? ''
      : `, and ${usage} use ${usageVerb} ${formatNumber(Math.abs(usageTurnovers))}`;
  const neededHours = turnoverHours * turnovers;

  let conclusion = `That comes to ${formatNumber(recommendedHours)} h.`;
  if (neededHours < MIN_PUMP_HOURS) {
    conclusion = `Water needs to move for at least ${MIN_PUMP_HOURS} h a day.`;
  } else if (neededHours > MAX_PUMP_HOURS) {
    const reachedTurnovers = Math.floor((100 * MAX_PUMP_HOURS) / turnoverHours) / 100;
    conclusion = `Even ${MAX_PUMP_HOURS} h reaches only ${formatTurnovers(reachedTurnovers, formatter)} with this pump.`;
  }
  return [
    `${formatter.formatVolume(pool.volumeL)} at ${flowText} takes ${formatNumber(turnoverHours, turnoverHours < 1 ? 2 : 1)} h to filter once.`,
    `${SEASON_LABELS[season]} weather calls for ${formatTurnovers(SEASON_TURNOVERS[season], formatter)} a day${usageText}.`,
    conclusion,
  ].join(' ');
}

export function describeSeasonSource({ source, sourceAt }, { pool, formatter, now }) {
  if (source === 'forecast') {
    return {
      title: 'Season from the forecast',
      caption: `Updated ${formatter.formatMoment(sourceAt, now)}`,
    };
  }
  if (source === 'typed') {
    const expiresAt = shiftTimestamp(sourceAt, TYPED_HIGH_LIFETIME_DAYS * MS_PER_DAY);
    return {
      title: 'Season from your high',
      caption: `Counts until ${formatter.formatDate(expiresAt, now)}`,
    };
  }
  const hemisphere = pool.lat < 0 ? 'Southern hemisphere' : 'Northern hemisphere';
  return {
    title: 'Season from the calendar',
    caption: `${hemisphere}${pool.lat === undefined ? ' assumed' : ''}. Type this week’s high for a closer fit.`,
  };
}

/** Returns null without the owner's former daily hours. */
export function describeSaving({ monthlySaving }, { formerHours }, formatter) {
  if (monthlySaving === null) return null;
  const formerText = `your former ${formatter.formatNumber(formerHours)} h`;
  const amountText = formatter.formatMoney(Math.abs(monthlySaving));
  if (amountText === formatter.formatMoney(0)) return `Costs the same as ${formerText}`;
  return monthlySaving > 0
    ? `Saves ${amountText} a month over ${formerText}`
    : `Costs ${amountText} a month more than ${formerText}`;
}

export function describeTimer({ startMinute, endMinute }, formatter) {
  if (endMinute - startMinute === MINUTES_PER_DAY) return 'Leave the pump on all day.';
  return `Set your timer: on at ${formatMinute(startMinute, formatter)}, off at ${formatMinute(endMinute, formatter)}.`;
}

export function describePeakHours({ peakTariff, runs, cost }, formatter) {
  const { formatMoney, formatNumber, formatTimeOfDay } = formatter;
  const peakHours = calculatePeakHours(runs, peakTariff);
  const hasSaving = cost && formatMoney(cost.dailyCost) !== formatMoney(cost.singleRunDailyCost);
  return [
    `${formatTimeOfDay(peakTariff.startTime)} – ${formatTimeOfDay(peakTariff.endTime)}`,
    peakHours > 0 && `${formatNumber(peakHours, 1)} h of today’s run cannot avoid them`,
    hasSaving &&
      `${formatMoney(cost.dailyCost)} a day instead of ${formatMoney(cost.singleRunDailyCost)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
