import { useState } from 'react';
import { View } from 'react-native';

import { RetestReminder } from './RetestReminder';
import { StepSheet } from './StepSheet';
import { Hint, Screen } from '../../components/common';
import { ClosedStepCard } from '../../components/plan/ClosedStepCard';
import { OpenStepCard } from '../../components/plan/OpenStepCard';
import { PlanSummaryCard } from '../../components/plan/PlanSummaryCard';
import { WaterReportCard } from '../../components/plan/WaterReportCard';
import { isPlanInconclusive } from '../../domain/plan/buildPlan';
import { DOSE_GAP_MINUTES, isOpenDose } from '../../domain/plan/scheduleSteps';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { useStepActions } from '../../hooks/useStepActions';
import { useStepExpansion } from '../../hooks/useStepExpansion';
import { useTapCooldown } from '../../hooks/useTapCooldown';
import { ROUTES } from '../../navigation/routes';
import { selectPlan, selectSwimVerdict } from '../../store/selectors/poolSelectors';

const SAFETY_RULES = `Keep the pump on. Add one product at a time, at least ${DOSE_GAP_MINUTES} minutes apart, and never mix them. The product’s label comes first.`;

export function RecommendationsScreen({ navigation, route }) {
  const plan = usePoolSelector(selectPlan);
  const verdict = usePoolSelector(selectSwimVerdict);
  // "Mark as done" can appear where "Save test" was just tapped.
  const { isCoolingDown, startCooldown } = useTapCooldown({ startsOnMount: true });
  const { scrollRef, expandedSlot, toggleStep, expandNextStep, revealStep } =
    useStepExpansion(plan);
  const [sheet, setSheet] = useState(null);
  const stepActions = useStepActions(() => {
    expandNextStep();
    startCooldown();
  });

  const actions = { ...stepActions, openSheet: (name, { slot }) => setSheet({ name, slot }) };
  const sheetStep = plan.steps.find((step) => step.slot === sheet?.slot && isOpenDose(step));
  const handleNewTest = () => navigation.replace(ROUTES.test, route.params);

  return (
    <Screen title="Recommendations" scrollRef={scrollRef} ignoresTouches={isCoolingDown}>
      <PlanSummaryCard plan={plan} onNewTest={handleNewTest} />
      {plan.steps.map((step, index) =>
        step.state === 'open' ? (
          <View
            key={step.slot}
            onLayout={({ nativeEvent }) => revealStep(step, nativeEvent.layout)}
          >
            <OpenStepCard
              step={step}
              number={index + 1}
              plan={plan}
              actions={actions}
              isExpanded={step.slot === expandedSlot}
              onToggle={() => toggleStep(step)}
            />
          </View>
        ) : (
          <ClosedStepCard key={step.slot} step={step} actions={actions} />
        ),
      )}
      {plan.steps.some(isOpenDose) && <Hint icon="shield-check-outline" text={SAFETY_RULES} />}
      {!plan.isExpired && (
        <>
          {!isPlanInconclusive(plan) && <RetestReminder plan={plan} onNewTest={handleNewTest} />}
          <WaterReportCard plan={plan} verdict={verdict} />
        </>
      )}
      {sheetStep && (
        <StepSheet
          name={sheet.name}
          step={sheetStep}
          plan={plan}
          actions={actions}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
