import { usePool } from '../../context/PoolContext';
import { PARAMETERS } from '../../domain/chemistry/parameters';
import { getRanges } from '../../domain/chemistry/ranges';
import { describeTarget } from '../../domain/chemistry/readingStatus';
import { lowerFirstLetter } from '../../utils/text';
import { Card } from '../common';
import { NumberField } from '../forms';

export function ManualReadingsCard({ params }) {
  const { pool, formatter } = usePool();
  const ranges = getRanges(pool);
  return (
    <Card>
      {params.map((param) => (
        <NumberField
          key={param}
          name={param}
          label={PARAMETERS[param].label}
          suffix={PARAMETERS[param].unit}
          hint={`Target: ${lowerFirstLetter(describeTarget(param, ranges, formatter))}`}
        />
      ))}
    </Card>
  );
}
