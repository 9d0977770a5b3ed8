import { usePool } from '../../context/PoolContext';
import { describePeakHours, describeSaving } from '../../domain/pump/pumpText';
import { joinDetails } from '../../utils/text';
import { ListCard, ListRow } from '../common';

function getCostRowProps(cost, { pool, formatter }) {
  if (!cost) {
    return {
      icon: 'lightning-bolt-outline',
      title: 'See what it costs',
      caption: 'Add your pump’s watts and your power price',
    };
  }
  const usageText = joinDetails(
    `${formatter.formatNumber(cost.dailyKwh)} kWh a day`,
    `${formatter.formatMoney(cost.monthlyCost)} a month`,
  );
  return {
    icon: cost.monthlySaving < 0 ? 'lightning-bolt-outline' : 'leaf',
    tone: cost.monthlySaving < 0 ? 'low' : 'ok',
    title: `About ${formatter.formatMoney(cost.dailyCost)} a day`,
    caption: [usageText, describeSaving(cost, pool.energy, formatter)].filter(Boolean).join('\n'),
  };
}

export function EnergyCard({ pumpDay, onEditEnergy, onEditPeakHours }) {
  const scope = usePool();
  const { pool, formatter } = scope;
  return (
    <ListCard>
      <ListRow {...getCostRowProps(pumpDay.cost, scope)} onPress={onEditEnergy} />
      {pool.equipment === 'smart' && (
        <ListRow
          icon="clock-alert-outline"
          tone={pumpDay.peakTariff ? 'low' : 'primary'}
          title={pumpDay.peakTariff ? 'Peak-price hours' : 'Avoid peak prices'}
          caption={
            pumpDay.peakTariff
              ? describePeakHours(pumpDay, formatter)
              : 'Get a schedule around your costly hours'
          }
          onPress={onEditPeakHours}
        />
      )}
    </ListCard>
  );
}
