import { usePool } from '../../context/PoolContext';
import { listMeasuredParams, PARAMETERS } from '../../domain/chemistry/parameters';
import { getRanges } from '../../domain/chemistry/ranges';
import {
  getReadingStatus,
  isChlorineMisread,
  isOutOfRange,
} from '../../domain/chemistry/readingStatus';
import { isPlanInconclusive, listOpenSteps } from '../../domain/plan/buildPlan';
import { MISREAD_MESSAGE } from '../../domain/plan/text/describePlan';
import { formatCount } from '../../utils/text';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Notice,
  ProgressBar,
  Row,
  StatusBadge,
} from '../common';

function listReadings(test, pool) {
  const readings = listMeasuredParams(test).map((param) => ({
    param,
    value: test[param],
    status: getReadingStatus(param, test, getRanges(pool)),
  }));
  return [
    ...readings.filter(({ status }) => isOutOfRange(status)),
    ...readings.filter(({ status }) => !isOutOfRange(status)),
  ];
}

function getStepsTitle(plan) {
  if (listOpenSteps(plan).length === 0) return 'Nothing left to do';
  const countText = formatCount(plan.steps.length, 'step');
  return plan.steps.some(({ isForTomorrow }) => isForTomorrow)
    ? `${countText} to follow`
    : `${countText} for today`;
}

export function PlanSummaryCard({ plan, onNewTest }) {
  const { pool, formatter, now } = usePool();
  const { test, steps } = plan;
  const readings = listReadings(test, pool);
  const badges = (
    <Row gap="xs" wrap justify={steps.length === 0 ? 'center' : undefined}>
      {readings.map(({ param, value, status }) => (
        <StatusBadge
          key={param}
          status={status}
          text={`${PARAMETERS[param].shortLabel} ${formatter.formatNumber(value)}`}
        />
      ))}
    </Row>
  );

  if (plan.isExpired) {
    const text = `Your last test was ${formatter.formatAge(test.takenAt, now)}. The water has changed since, so its doses no longer apply.`;
    return (
      <EmptyState icon="timer-sand" title="Time for a new test" text={text}>
        {badges}
        <Button title="New test" onPress={onNewTest} />
      </EmptyState>
    );
  }
  if (isPlanInconclusive(plan)) {
    const text = isChlorineMisread(test)
      ? MISREAD_MESSAGE
      : 'Total chlorine says little without free chlorine. Test both from one strip.';
    return (
      <EmptyState icon="help" tone="low" title="Check chlorine again" text={text}>
        {badges}
        <Button title="New test" onPress={onNewTest} />
      </EmptyState>
    );
  }
  if (steps.length === 0) {
    return (
      <EmptyState
        icon="check-decagram"
        tone="ok"
        title="All in range"
        text="Everything you tested is where it should be. Nothing to add today."
      >
        {badges}
      </EmptyState>
    );
  }

  const doneCount = steps.filter(({ state }) => state === 'done').length;
  return (
    <Card>
      <Row justify="space-between">
        <AppText role="heading" variant="heading">
          {getStepsTitle(plan)}
        </AppText>
        <AppText variant="detail" color="secondary">{`${doneCount} done`}</AppText>
      </Row>
      <ProgressBar label="Plan progress" fraction={1 - listOpenSteps(plan).length / steps.length} />
      {badges}
      {isChlorineMisread(test) && <Notice text={MISREAD_MESSAGE} />}
    </Card>
  );
}
