import AsyncStorage from '@react-native-async-storage/async-storage';

import { browserFiles } from './fakes/browserFiles';
import { createFakeServices } from './fakes/createFakeServices';
import { US_REGION } from './fakes/regions';
import { createScenarioServices } from './scenarios';
import { clock } from '../src/services/clock';
import { createId } from '../src/services/createId';
import { readRegion } from '../src/services/region';

function readBrowserRegion() {
  const region = readRegion();
  // A browser reports no currency.
  return region.locale === US_REGION.locale ? US_REGION : region;
}

/** Without a scenario the app starts empty, on the real clock, and stores in the browser. */
export async function createPreviewServices(scenarioName) {
  if (scenarioName) return createScenarioServices(scenarioName, browserFiles);
  return createFakeServices({
    storage: AsyncStorage,
    clock,
    createId,
    files: browserFiles,
    region: readBrowserRegion(),
  });
}
