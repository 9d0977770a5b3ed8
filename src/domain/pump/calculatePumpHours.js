import { getFieldSchemas } from '../../schemas';
import { clampNumber, roundToStep } from '../../utils/numbers';

export const SEASON_TURNOVERS = { winter: 0.5, cool: 1, mild: 1.5, summer: 2 };
export const USAGE_TURNOVERS = { light: -0.25, normal: 0, heavy: 0.5 };
export const { minimum: MIN_PUMP_HOURS, maximum: MAX_PUMP_HOURS } =
  getFieldSchemas('pumpPlans').recommendedHours;

export function calculateTurnovers({ season, usage = 'normal' }) {
  return SEASON_TURNOVERS[season] + USAGE_TURNOVERS[usage];
}

export function calculateTurnoverHours({ volumeL, pumpFlowLpm }) {
  return volumeL / (pumpFlowLpm * 60);
}

export function calculatePumpHours({ volumeL, pumpFlowLpm, season, usage }) {
  const hours =
    calculateTurnoverHours({ volumeL, pumpFlowLpm }) * calculateTurnovers({ season, usage });
  return roundToStep(clampNumber(hours, MIN_PUMP_HOURS, MAX_PUMP_HOURS), 0.5);
}
