import { usePool } from '../../context/PoolContext';
import {
  ASSUMED_WATER_TEMP_C,
  classifySaturationIndex,
} from '../../domain/chemistry/saturationIndex';
import {
  describeVerdict,
  SATURATION_TEXTS,
  VERDICT_TITLES,
} from '../../domain/plan/text/describePlan';
import { ListCard, ListRow } from '../common';

const VERDICT_TONES = { hold: 'high', test: 'low', ok: 'ok' };

function SaturationRow({ plan: { saturationIndex, test } }) {
  const { formatter } = usePool();
  const category = classifySaturationIndex(saturationIndex);
  const { title, text } = SATURATION_TEXTS[category];
  const temperatureText =
    test.waterTempC === undefined
      ? `assuming ${formatter.formatTemperature(ASSUMED_WATER_TEMP_C)}`
      : `at ${formatter.formatTemperature(test.waterTempC)}`;
  return (
    <ListRow
      icon="scale-balance"
      tone={category === 'balanced' ? 'ok' : 'low'}
      title={`${title} as tested`}
      caption={`${text} Saturation index ${formatter.formatNumber(saturationIndex)}, ${temperatureText}.`}
    />
  );
}

export function WaterReportCard({ plan, verdict }) {
  const { formatter } = usePool();
  return (
    <ListCard>
      <ListRow
        icon="swim"
        tone={VERDICT_TONES[verdict.level]}
        title={VERDICT_TITLES[verdict.level]}
        caption={describeVerdict(verdict, formatter)}
      />
      {plan.saturationIndex !== null && <SaturationRow plan={plan} />}
    </ListCard>
  );
}
