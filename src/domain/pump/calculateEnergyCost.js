import { calculatePeakHours, schedulePumpRuns } from './schedulePumpRuns';

const DAYS_PER_MONTH = 30;

/** `monthlySaving` is negative for an extra cost, and null without the former daily hours. */
export function calculateEnergyCost({ energy, peakTariff, startTime, hours }) {
  const { pumpWatts, pricePerKwh, formerHours } = energy;
  const kilowatts = pumpWatts / 1000;
  const peakPricePerKwh = peakTariff?.pricePerKwh ?? pricePerKwh;

  function calculateDailyCost(schedule) {
    const peakHours = calculatePeakHours(schedulePumpRuns({ startTime, ...schedule }), peakTariff);
    return kilowatts * (peakHours * peakPricePerKwh + (schedule.hours - peakHours) * pricePerKwh);
  }

  const dailyCost = calculateDailyCost({ hours, peakTariff });
  return {
    dailyKwh: kilowatts * hours,
    dailyCost,
    monthlyCost: dailyCost * DAYS_PER_MONTH,
    singleRunDailyCost: calculateDailyCost({ hours }),
    monthlySaving:
      formerHours === undefined
        ? null
        : (calculateDailyCost({ hours: formerHours }) - dailyCost) * DAYS_PER_MONTH,
  };
}
