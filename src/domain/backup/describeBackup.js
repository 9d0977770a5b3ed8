import { formatCount, formatList, truncateText } from '../../utils/text';

const MAX_NAMES_LENGTH = 80;

export function describeBackup(
  { createdAt, data: { pools, tests, treatments, tasks, chemicals } },
  formatter,
) {
  const namesText = truncateText(pools.map(({ name }) => name).join(', '), MAX_NAMES_LENGTH);
  const contents = formatList([
    pools.length > 0 ? `${formatCount(pools.length, 'pool')} (${namesText})` : 'no pools',
    formatCount(tests.length, 'test'),
    formatCount(treatments.length, 'treatment'),
    formatCount(tasks.length, 'reminder'),
    formatCount(chemicals.length, 'chemical'),
  ]);
  return `Saved on ${formatter.formatFullDate(createdAt)}, with ${contents}.`;
}
