import * as Location from 'expo-location';

import { runWithTimeout, TimeoutError } from '../utils/runWithTimeout';

const POSITION_TIMEOUT_MS = 15000;

/**
 * @typedef {object} LocationReader
 * @property {() => Promise<{ lat: number, lon: number } | { failure: LocationFailure }>} readPosition
 *   Asks for permission and reads the position once. Never rejects.
 *
 * @typedef {'denied' | 'unavailable' | 'timeout'} LocationFailure
 */

/** @type {LocationReader} */
export const location = {
  async readPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { failure: 'denied' };

      const { coords } = await runWithTimeout(
        () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }),
        POSITION_TIMEOUT_MS,
      );
      return { lat: coords.latitude, lon: coords.longitude };
    } catch (error) {
      return { failure: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
    }
  },
};
