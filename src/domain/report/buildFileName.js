import { toDateKey } from '../../utils/dates';

/** Returns "Dipwell-report-Backyard-2027-07-14.pdf", without characters that paths or URIs reserve. */
export function buildFileName({ subject, poolName = '', extension, now }) {
  const words = `Dipwell ${subject} ${poolName}`.match(/[\p{L}\p{M}\p{N}]+/gu);
  return `${words.join('-')}-${toDateKey(now)}.${extension}`;
}
