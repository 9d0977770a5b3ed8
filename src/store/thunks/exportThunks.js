import { buildTestsCsv, buildTreatmentsCsv } from '../../domain/report/buildCsv';
import { buildFileName } from '../../domain/report/buildFileName';
import { renderPoolSection } from '../../domain/report/renderPoolSection';
import { renderReport } from '../../domain/report/renderReport';
import { createFormatter } from '../../domain/units/createFormatter';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { selectPumpDay, selectTaskItems } from '../selectors/poolSelectors';
import {
  selectCurrentPool,
  selectPoolChemicals,
  selectPoolTests,
  selectPoolTreatments,
} from '../selectors/recordSelectors';

const CSV_BUILDERS = { tests: buildTestsCsv, treatments: buildTreatmentsCsv };

/** @param {'tests' | 'treatments'} subject */
export function shareCsv(subject) {
  return async (dispatch, getState, { clock, files, region }) => {
    const formatter = createFormatter(region, selectCurrentPool(getState()).units);
    await files.shareFile({
      fileName: buildFileName({ subject, extension: 'csv', now: clock.getNow() }),
      mimeType: 'text/csv',
      text: CSV_BUILDERS[subject](getState(), formatter),
    });
  };
}

/** Shares a PDF of `pools`. `onProgress` receives the completed fraction, from 0 to 1. */
export function shareReport(pools, onProgress) {
  return async (dispatch, getState, { clock, files, region }) => {
    const state = getState();
    const now = clock.getNow();
    const sections = [];
    for (const pool of pools) {
      sections.push(
        renderPoolSection({
          pool,
          tests: selectPoolTests(state, pool.id),
          treatments: selectPoolTreatments(state, pool.id),
          chemicals: selectPoolChemicals(state, pool.id),
          taskItems: selectTaskItems(state, pool.id, now),
          pumpDay: selectPumpDay(state, pool.id, now),
          formatter: createFormatter(region, pool.units),
        }),
      );
      // Printing counts as one more step.
      onProgress(sections.length / (pools.length + 1));
      await yieldToEventLoop();
    }

    const poolName = pools.length === 1 ? pools[0].name : 'all pools';
    await files.sharePdf({
      fileName: buildFileName({ subject: 'report', poolName, extension: 'pdf', now }),
      html: renderReport({ sections, formatter: createFormatter(region, pools[0].units), now }),
    });
  };
}
