import { usePool } from '../../context/PoolContext';
import {
  describeProgress,
  describeVerdict,
  VERDICT_TITLES,
} from '../../domain/plan/text/describePlan';
import { joinDetails } from '../../utils/text';
import { AppText, Circle, HeroCard, Icon, Row, Stack, Touchable } from '../common';

export function VerdictCard({ verdict, plan, onPress }) {
  const { formatter, now } = usePool();
  const overline = plan
    ? `Tested ${formatter.formatMoment(plan.test.takenAt, now)}`
    : 'No tests yet';
  const title = VERDICT_TITLES[verdict.level];
  const caption =
    plan || verdict.level === 'hold'
      ? joinDetails(describeVerdict(verdict, formatter), describeProgress(plan))
      : 'Dip a strip to see what your water needs';
  return (
    <Touchable label={`${title}. ${caption}. ${overline}`} onPress={onPress}>
      <HeroCard>
        <Row>
          <Stack fill gap="xxs">
            <AppText variant="detail" color="onAction">
              {overline}
            </AppText>
            <AppText variant="title" color="onAction" isCompact>
              {title}
            </AppText>
            <AppText variant="detail" color="onAction">
              {caption}
            </AppText>
          </Stack>
          <Circle color="onAction">
            <Icon name="arrow-right" color="actionIcon" />
          </Circle>
        </Row>
      </HeroCard>
    </Touchable>
  );
}
