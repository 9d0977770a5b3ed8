import { AppText, HeroCard, Icon, Row } from '../common';

const NO_INSIGHT = {
  title: 'No pattern to report yet',
  text: 'Keep testing twice a week. When your water shows a trend, it appears here.',
};

export function InsightCard({ ruleInsight, aiInsight }) {
  const { title, text } = aiInsight
    ? { title: 'AI insight', text: aiInsight.text }
    : (ruleInsight ?? NO_INSIGHT);
  return (
    <HeroCard>
      <Row gap="sm" align="flex-start">
        <Icon name={aiInsight ? 'creation-outline' : 'lightbulb-on-outline'} color="onAction" />
        <AppText role="heading" variant="strong" color="onAction" fill>
          {title}
        </AppText>
      </Row>
      <AppText variant="detail" color="onAction">
        {text}
      </AppText>
      {aiInsight && (
        <AppText variant="caption" color="onAction">
          Written by AI, and can be wrong. Take amounts only from your plan.
        </AppText>
      )}
    </HeroCard>
  );
}
