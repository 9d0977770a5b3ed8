import { roundTo } from '../../utils/numbers';

// About one kilometer: enough for a forecast, and too coarse to identify a house.
const DECIMAL_COUNT = 2;

export function roundCoordinates(record) {
  if (record.lat == null) return record;
  return {
    ...record,
    lat: roundTo(record.lat, DECIMAL_COUNT),
    lon: roundTo(record.lon, DECIMAL_COUNT),
  };
}
