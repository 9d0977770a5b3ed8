import { useDispatch } from 'react-redux';

import { AppSection } from './AppSection';
import { DataSection } from './DataSection';
import appConfig from '../../../app.json';
import { ListCard, ListRow, Screen, SectionTitle } from '../../components/common';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { describePool, UNIT_SYSTEM_LABELS } from '../../domain/pool/poolLabels';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ROUTES } from '../../navigation/routes';
import { updatePool } from '../../store/thunks/poolThunks';
import { TEST_SETTINGS } from '../waterTest/testSettings';

const PRIVACY_TEXT =
  'No account, no tracking and no cloud backup. Your log stays on this phone until you share it.';
const WEATHER_PRIVACY_TEXT = 'Forecasts use your pool’s location, rounded to about 1 km.';

export function SettingsScreen() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { weatherSource } = useServices();
  const { pool, formatter } = usePool();

  return (
    <Screen title="Settings">
      <SectionTitle>{pool.name}</SectionTitle>
      <ListCard>
        <ListRow
          icon="pool"
          title="Edit pool"
          caption={describePool(pool, formatter)}
          onPress={() => openScreen(ROUTES.poolForm)}
        />
        {TEST_SETTINGS.map(({ routeName, ...rowProps }) => (
          <ListRow key={routeName} {...rowProps} onPress={() => openScreen(routeName)} />
        ))}
        <ChoiceRow
          icon="ruler"
          title="Units for this pool"
          options={UNIT_SYSTEM_LABELS}
          value={pool.units}
          onChange={(units) => dispatch(updatePool(pool.id, { units }))}
        />
      </ListCard>
      <AppSection />
      <DataSection />
      <SectionTitle>About</SectionTitle>
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          title="Privacy"
          caption={weatherSource ? `${PRIVACY_TEXT} ${WEATHER_PRIVACY_TEXT}` : PRIVACY_TEXT}
        />
        <ListRow
          icon="information-outline"
          title="Dipwell"
          caption={`Version ${appConfig.expo.version}`}
        />
      </ListCard>
    </Screen>
  );
}
