import { StyleSheet } from 'react-native';

import { DoseDetails } from './DoseDetails';
import { sizes, spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { useTheme } from '../../context/ThemeContext';
import { formatProductLabel } from '../../domain/chemistry/products';
import { describeAdvice } from '../../domain/plan/text/describeAdvice';
import { describeTiming } from '../../domain/plan/text/describeDose';
import { STEP_TITLES } from '../../domain/plan/text/stepTitles';
import { joinDetails, lowerFirstLetter } from '../../utils/text';
import { AppText, Button, Card, Circle, Icon, Row, Stack, Touchable } from '../common';

function formatGoal(
  { reading, target, isCapped, offsetsBakingSoda, waterBefore },
  { formatNumber },
) {
  const startText = offsetsBakingSoda ? formatNumber(waterBefore.ph, 1) : formatNumber(reading);
  return `${startText} → ${isCapped ? 'toward ' : ''}${formatNumber(target)}`;
}

export function OpenStepCard({ step, number, plan, isExpanded, actions, onToggle }) {
  const { colors } = useTheme();
  const { pool, formatter, now } = usePool();
  const title = STEP_TITLES[step.action];
  const advice = step.amount === null ? describeAdvice(step, { plan, pool, formatter }) : null;
  const summary =
    advice?.summary ??
    `${formatter.formatDose(step)} ${lowerFirstLetter(formatProductLabel(step.product, formatter))}`;
  const footnote = joinDetails(
    step.isOptional && 'Optional',
    step.test !== plan.test && `Tested ${formatter.formatMoment(step.test.takenAt, now)}`,
    !isExpanded && describeTiming(step, formatter),
  );

  return (
    <Card
      padding="none"
      gap="none"
      style={[styles.card, { borderColor: isExpanded ? colors.primary : colors.card }]}
    >
      <Touchable
        label={`Step ${number}: ${title}, ${summary}`}
        isExpanded={isExpanded}
        onPress={onToggle}
      >
        <Row style={styles.header}>
          <Circle color={isExpanded ? 'primary' : 'primaryTint'} size={sizes.marker}>
            <AppText variant="label" color={isExpanded ? 'card' : 'primary'} isCompact>
              {number}
            </AppText>
          </Circle>
          <Stack fill gap="none">
            <AppText variant="strong" isCompact>
              {title}
            </AppText>
            {!isExpanded && (
              <AppText variant="detail" color="secondary">
                {summary}
              </AppText>
            )}
            {footnote !== '' && (
              <AppText variant="caption" color="secondary">
                {footnote}
              </AppText>
            )}
          </Stack>
          {isExpanded && !advice ? (
            <AppText variant="detail" color="secondary" isCompact>
              {formatGoal(step, formatter)}
            </AppText>
          ) : (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          )}
        </Row>
      </Touchable>
      {isExpanded && (
        <Stack style={styles.details}>
          {advice ? (
            <>
              <AppText variant="heading">{advice.summary}</AppText>
              <AppText variant="detail" color="secondary">
                {advice.text}
              </AppText>
              <Button
                variant="tonal"
                title="Got it"
                onPress={() => actions.handleAcknowledge(step)}
              />
            </>
          ) : (
            <DoseDetails step={step} plan={plan} actions={actions} />
          )}
        </Stack>
      )}
    </Card>
  );
}

const CONTENT_PADDING = spacing.lg - sizes.selectionBorder;

const styles = StyleSheet.create({
  card: { borderWidth: sizes.selectionBorder },
  header: { paddingHorizontal: CONTENT_PADDING, paddingVertical: spacing.md },
  details: { paddingHorizontal: CONTENT_PADDING, paddingBottom: CONTENT_PADDING },
});
