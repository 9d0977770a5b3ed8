import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import {
  selectLastPoolRecord,
  selectPool,
  selectPoolChemicals,
  selectPoolRecommendations,
  selectPoolTasks,
  selectPoolTests,
  selectPoolTreatments,
} from './recordSelectors';
import { buildInsightRequest } from '../../domain/insights/buildInsightRequest';
import { listInventoryItems } from '../../domain/inventory/neededItems';
import { buildPlan } from '../../domain/plan/buildPlan';
import { getSwimVerdict } from '../../domain/plan/getSwimVerdict';
import { buildPumpDay } from '../../domain/pump/buildPumpDay';
import { listTaskItems } from '../../domain/tasks/taskState';

// Each selector takes (state, poolId, now). The default cache would keep an entry for every `now`.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

const selectNow = (state, poolId, now) => now;

export const selectPlanInputs = createSelector(
  [
    selectPool,
    selectPoolTests,
    selectPoolTreatments,
    selectPoolRecommendations,
    selectPoolChemicals,
    selectNow,
  ],
  (pool, tests, treatments, recommendations, chemicals, now) => ({
    pool,
    tests,
    treatments,
    recommendations,
    chemicals,
    now,
  }),
);

export const selectPlan = createSelector([selectPlanInputs], buildPlan);

export const selectSwimVerdict = createSelector(
  [selectPlan, selectPlanInputs],
  (plan, { tests, treatments, now }) => getSwimVerdict({ plan, tests, treatments, now }),
);

export const selectInventoryItems = createSelector(
  [selectPool, selectPoolChemicals, selectPlan],
  (pool, chemicals, plan) => listInventoryItems({ chemicals, plan, unitSystem: pool.units }),
);

export const selectTaskItems = createSelector(
  [selectPoolTasks, selectPool, selectNow],
  listTaskItems,
);

export const selectPumpDay = createSelector(
  [
    selectPool,
    (state, poolId) => selectLastPoolRecord(state, 'pumpPlans', poolId),
    (state, poolId) => selectLastPoolRecord(state, 'weatherCaches', poolId),
    selectNow,
  ],
  (pool, latestPumpPlan, weatherCache, now) =>
    buildPumpDay({ pool, latestPumpPlan, weatherCache, now }),
);

/** Returns the request for an AI insight, or null while the setting is off or there is no test. */
export const selectInsightRequest = createSelector(
  [selectPool, selectPoolTests, (state) => state.settings.aiInsightsEnabled],
  (pool, tests, isEnabled) =>
    isEnabled && tests.length > 0 ? buildInsightRequest(pool, tests) : null,
);

/** Returns the stored AI insight only while it answers the current readings and ranges. */
export function selectAiInsight(state, poolId) {
  const insight = selectLastPoolRecord(state, 'insights', poolId);
  return insight?.requestKey === JSON.stringify(selectInsightRequest(state, poolId))
    ? insight
    : undefined;
}
