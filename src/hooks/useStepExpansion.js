import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { listOpenSteps } from '../domain/plan/buildPlan';

// Leaves the step before it, with its Undo, in view.
const SCROLL_MARGIN = 96;

/**
 * Keeps one step expanded: the one that the owner tapped, or else the next one for today. A step
 * that expands is scrolled to, so its "Mark as done" is never shown without its amount.
 */
export function useStepExpansion(plan) {
  const scrollRef = useRef(null);
  const isScrollPendingRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [selection, setSelection] = useState(null);
  const nextStep = listOpenSteps(plan).find(({ isForTomorrow }) => !isForTomorrow);
  const expandedSlot = (selection ?? nextStep)?.slot;

  function changeSelection(nextSelection) {
    isScrollPendingRef.current = true;
    setSelection(nextSelection);
  }

  function revealStep({ slot }, layout) {
    if (slot !== expandedSlot || !isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    scrollRef.current?.scrollTo({ y: layout.y - SCROLL_MARGIN, animated: !isMotionReduced });
  }

  return {
    scrollRef,
    expandedSlot,
    revealStep,
    toggleStep: ({ slot }) => changeSelection({ slot: slot === expandedSlot ? null : slot }),
    expandNextStep: () => changeSelection(null),
  };
}
