import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { CardRow, IconButton } from '../../components/common';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { describeSeasonSource } from '../../domain/pump/pumpText';
import { refreshWeather } from '../../store/thunks/pumpThunks';

const SOURCE_ICONS = {
  forecast: 'weather-partly-cloudy',
  typed: 'thermometer',
  calendar: 'calendar-month-outline',
};
const REFRESH_NOTES = { pending: 'Refreshing', failed: 'No new forecast' };

export function SeasonCard({ pumpDay, onTypeHigh }) {
  const dispatch = useDispatch();
  const scope = usePool();
  const { weatherSource } = useServices();
  const [refreshStatus, setRefreshStatus] = useState('idle');
  const canRefresh =
    Boolean(weatherSource) && scope.pool.lat !== undefined && pumpDay.source !== 'typed';

  async function handleRefresh() {
    setRefreshStatus('pending');
    const hasRefreshed = await dispatch(refreshWeather(scope.pool.id));
    setRefreshStatus(hasRefreshed ? 'idle' : 'failed');
  }

  return (
    <CardRow
      {...describeSeasonSource(pumpDay, scope)}
      icon={SOURCE_ICONS[pumpDay.source]}
      tone="primary"
      highlight={canRefresh && REFRESH_NOTES[refreshStatus]}
      control={
        canRefresh && (
          <IconButton
            icon="refresh"
            color="primary"
            label="Refresh forecast"
            isDisabled={refreshStatus === 'pending'}
            onPress={handleRefresh}
          />
        )
      }
      onPress={onTypeHigh}
    />
  );
}
