import { useDispatch, useSelector } from 'react-redux';

import { ListCard, ListRow, SectionTitle, Toggle } from '../../components/common';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { useServices } from '../../context/ServicesContext';
import { UNIT_SYSTEM_LABELS } from '../../domain/pool/poolLabels';
import { useDefaultUnits } from '../../hooks/useDefaultUnits';
import { selectSession, selectSettings } from '../../store/selectors/recordSelectors';
import { enableNotifications } from '../../store/thunks/notificationThunks';
import { updateSettings } from '../../store/thunks/settingsThunks';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };
const PERMISSION_ROWS = {
  granted: { icon: 'bell-ring-outline', caption: 'Allowed' },
  denied: {
    icon: 'bell-off-outline',
    tone: 'low',
    caption: 'Off. Allow them in your phone’s settings.',
  },
  undetermined: { icon: 'bell-outline', caption: 'Not allowed yet' },
};
const AI_CAPTIONS = {
  available:
    'When on, sends your target ranges and the readings of your last 10 tests to an AI server. No names, notes, dates or location.',
  unavailable: 'Not available in this version. Insights are worked out on your phone.',
};

export function AppSection() {
  const dispatch = useDispatch();
  const hasInsightSource = Boolean(useServices().insightSource);
  const { appearance, aiInsightsEnabled } = useSelector(selectSettings);
  const { notificationPermission } = useSelector(selectSession);
  const defaultUnits = useDefaultUnits();
  const createSetter = (name) => (value) => dispatch(updateSettings({ [name]: value }));

  return (
    <>
      <SectionTitle>App</SectionTitle>
      <ListCard>
        <ChoiceRow
          icon="theme-light-dark"
          title="Appearance"
          options={APPEARANCE_LABELS}
          value={appearance}
          onChange={createSetter('appearance')}
        />
        <ChoiceRow
          icon="ruler"
          title="Units for new pools"
          options={UNIT_SYSTEM_LABELS}
          value={defaultUnits}
          onChange={createSetter('defaultUnits')}
        />
        <ListRow
          title="Notifications"
          {...PERMISSION_ROWS[notificationPermission ?? 'undetermined']}
          onPress={() => dispatch(enableNotifications())}
        />
        <ListRow
          icon="creation-outline"
          title="AI insights"
          caption={hasInsightSource ? AI_CAPTIONS.available : AI_CAPTIONS.unavailable}
          control={
            <Toggle
              label="AI insights"
              value={hasInsightSource && aiInsightsEnabled}
              isDisabled={!hasInsightSource}
              onChange={createSetter('aiInsightsEnabled')}
            />
          }
        />
      </ListCard>
    </>
  );
}
