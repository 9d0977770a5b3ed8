import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button, Card, Hint, Row } from '../../components/common';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { describeSeasonSource } from '../../domain/pump/pumpText';
import { refreshWeather } from '../../store/thunks/pumpThunks';

const SOURCE_ICONS = {
  forecast: 'weather-partly-cloudy',
  typed: 'thermometer',
  calendar: 'calendar-month-outline',
};

export function SeasonCard({ pumpDay, onTypeHigh }) {
  const dispatch = useDispatch();
  const scope = usePool();
  const { weatherSource } = useServices();
  const [refreshStatus, setRefreshStatus] = useState('idle');
  const isTyped = pumpDay.source === 'typed';
  const canRefresh = Boolean(weatherSource) && scope.pool.lat !== undefined && !isTyped;

  async function handleRefresh() {
    setRefreshStatus('pending');
    const hasRefreshed = await dispatch(refreshWeather(scope.pool.id));
    setRefreshStatus(hasRefreshed ? 'idle' : 'failed');
  }

  return (
    <Card>
      <Hint icon={SOURCE_ICONS[pumpDay.source]} text={describeSeasonSource(pumpDay, scope)} />
      {refreshStatus === 'failed' && (
        <Hint icon="cloud-off-outline" text="No new forecast right now." />
      )}
      <Row gap="sm" wrap>
        <Button
          variant="pill"
          title={isTyped ? 'Change this week’s high' : 'Type this week’s high'}
          onPress={onTypeHigh}
        />
        {canRefresh && (
          <Button
            variant="pill"
            icon="refresh"
            title="Refresh"
            label="Refresh forecast"
            isBusy={refreshStatus === 'pending'}
            onPress={handleRefresh}
          />
        )}
      </Row>
    </Card>
  );
}
