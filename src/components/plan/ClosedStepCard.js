import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationsMs, radii, sizes, spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { useTheme } from '../../context/ThemeContext';
import { STEP_TITLES } from '../../domain/plan/text/stepTitles';
import { formatTreatmentDose } from '../../domain/treatments/treatmentKinds';
import { joinDetails } from '../../utils/text';
import { AppText, Button, Card, Circle, Icon, Row, Stack } from '../common';

export function ClosedStepCard({ step, actions }) {
  const { colors } = useTheme();
  const { formatter } = usePool();
  const title = STEP_TITLES[step.action];
  const isDone = step.state === 'done';
  const isLoggedByHand =
    step.doses.length > 0 && !step.doses.some(({ testId }) => testId === step.test.id);
  const captions = step.doses.map((dose) =>
    joinDetails(
      dose.chemicalKind && formatTreatmentDose(dose, formatter),
      formatter.formatTime(dose.at),
    ),
  );

  return (
    <Card padding="none">
      {isDone && (
        <Animated.View entering={FadeIn.duration(durationsMs.slow)} style={StyleSheet.absoluteFill}>
          <LinearGradient
            colors={[colors.card, colors.okTint]}
            start={[0.15, 0.5]}
            end={[1, 0.5]}
            style={styles.tint}
          />
        </Animated.View>
      )}
      <Row style={styles.content}>
        <Circle color={isDone ? 'ok' : 'secondaryTint'} size={sizes.marker}>
          <Icon
            name={isDone ? 'check-bold' : 'minus'}
            color={isDone ? 'card' : 'secondary'}
            size={sizes.smallIcon}
          />
        </Circle>
        <Stack fill gap="none">
          <AppText role="heading" variant="strong">
            {title}
          </AppText>
          <AppText variant="detail" color="secondary">
            {captions.join('\n') || (isDone ? 'Noted' : 'Skipped')}
          </AppText>
        </Stack>
        {isLoggedByHand ? (
          <Button
            variant="text"
            title="Edit"
            label={`Edit ${title}`}
            onPress={() => actions.handleEditDose(step.doses[0])}
          />
        ) : (
          <Button
            variant="text"
            title="Undo"
            label={`Undo ${title}`}
            onPress={() => actions.handleUndo(step)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tint: { flex: 1, borderRadius: radii.card },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
