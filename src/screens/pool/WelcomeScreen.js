import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../../styles';
import { AppText, Button, IconCircle, Row, Screen, Stack } from '../../components/common';
import { StripIllustration } from '../../components/pool/StripIllustration';
import { useRestore } from '../../hooks/useRestore';
import { ROUTES } from '../../navigation/routes';
import { clampNumber } from '../../utils/numbers';
import { RestoreDialogs } from '../settings/RestoreDialogs';

const FEATURES = [
  { icon: 'palette', text: 'Tap your strip colors, see what to add' },
  { icon: 'pump', text: 'Run the pump only as long as needed' },
  { icon: 'shield-lock-outline', text: 'No account. Data stays on your phone' },
];
// The illustration takes the height that the text and buttons leave.
const TEXT_HEIGHT = 460;
const ILLUSTRATION_SIZE = { min: 96, max: 264 };

export function WelcomeScreen({ navigation }) {
  const { height } = useWindowDimensions();
  const restore = useRestore();
  return (
    <Screen>
      <Stack gap="xl" style={styles.introduction}>
        <Stack gap="sm" style={styles.brand}>
          <StripIllustration
            size={clampNumber(height - TEXT_HEIGHT, ILLUSTRATION_SIZE.min, ILLUSTRATION_SIZE.max)}
          />
          <AppText role="heading" variant="display" style={styles.name}>
            Dipwell
          </AppText>
          <AppText color="secondary" align="center">
            {'Clear water all year,\nwithout the pool service.'}
          </AppText>
        </Stack>
        <Stack>
          {FEATURES.map(({ icon, text }) => (
            <Row key={icon}>
              <IconCircle icon={icon} />
              <AppText variant="label" fill>
                {text}
              </AppText>
            </Row>
          ))}
        </Stack>
      </Stack>
      <Stack gap="xs">
        <Button title="Add your pool" onPress={() => navigation.navigate(ROUTES.poolForm)} />
        <Button
          variant="text"
          title="Restore a backup"
          isBusy={restore.isRunning}
          onPress={restore.handlePick}
        />
      </Stack>
      <RestoreDialogs restore={restore} isAppEmpty />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  brand: { alignItems: 'center' },
  name: { marginTop: spacing.sm },
});
