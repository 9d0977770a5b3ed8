import { commitRecord } from './commitChanges';
import { filterAiText } from '../../domain/insights/filterAiText';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { selectAiInsight, selectInsightRequest } from '../selectors/poolSelectors';
import { selectLastPoolRecord } from '../selectors/recordSelectors';
import { sessionUpdated } from '../slices/sessionSlice';

const INSIGHT_TIMEOUT_MS = 30000;

/** Asks once per set of readings. A failure is silent, and the rule-based insight stays. */
export function refreshAiInsight(poolId) {
  return async (dispatch, getState, { clock, createId, insightSource }) => {
    const request = selectInsightRequest(getState(), poolId);
    const requestKey = JSON.stringify(request);
    const isPending = getState().session.pendingInsightKey === requestKey;
    if (!insightSource || !request || isPending || selectAiInsight(getState(), poolId)) return;

    dispatch(sessionUpdated({ pendingInsightKey: requestKey }));
    const text = await runWithTimeout(() => insightSource.summarize(request), INSIGHT_TIMEOUT_MS)
      .then(filterAiText)
      .catch(() => '');
    dispatch(sessionUpdated({ pendingInsightKey: null }));

    // The readings, the setting or the pool itself may have changed during the request.
    if (text === '' || JSON.stringify(selectInsightRequest(getState(), poolId)) !== requestKey)
      return;
    const insightId = selectLastPoolRecord(getState(), 'insights', poolId)?.id;
    const insight = {
      id: insightId ?? createId(),
      poolId,
      createdAt: clock.getNow(),
      text,
      source: 'ai',
      requestKey,
    };
    dispatch(commitRecord('insights', insight, !insightId));
  };
}
