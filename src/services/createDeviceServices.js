import AsyncStorage from '@react-native-async-storage/async-storage';

import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { createId } from './createId';
import { createInsightSource } from './createInsightSource';
import { createNotifier } from './createNotifier';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { readRegion } from './region';
import { wakeLock } from './wakeLock';

/**
 * @typedef {object} WeatherSource
 * @property {(lat: number, lon: number) => Promise<{ date: string, maxC: number }[]>} getDailyHighs
 *   Resolves to the coming days' highs; `date` is the local "yyyy-MM-dd". The app sets the timeout.
 */

export function createDeviceServices() {
  return {
    appLifecycle,
    clock,
    createId,
    dateTimePicker,
    files,
    haptics,
    location,
    wakeLock,
    storage: AsyncStorage,
    region: readRegion(),
    notifier: createNotifier(),
    /** @type {WeatherSource | null} No weather vendor ships. */
    weatherSource: null,
    insightSource: createInsightSource({
      baseUrl: process.env.EXPO_PUBLIC_INSIGHT_BASE_URL,
      model: process.env.EXPO_PUBLIC_INSIGHT_MODEL,
    }),
  };
}
