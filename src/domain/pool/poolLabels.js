import { joinDetails } from '../../utils/text';
import { VOLUME_MEASURES } from '../units/measures';

export const SANITIZER_LABELS = { chlorine: 'Chlorine', salt: 'Saltwater' };
export const INSTALL_LABELS = { inground: 'In-ground', aboveground: 'Above-ground' };
export const SURFACE_LABELS = { plaster: 'Plaster', vinyl: 'Vinyl', fiberglass: 'Fiberglass' };
export const EQUIPMENT_LABELS = { simple: 'Simple timer', smart: 'Smart controller' };
export const SHAPE_LABELS = { rectangle: 'Rectangle', round: 'Round', oval: 'Oval' };
export const UNIT_SYSTEM_LABELS = { imperial: 'US (gal, lb)', metric: 'Metric (L, kg)' };

/** Returns "75,000 L · Chlorine", in the pool's own units. */
export function describePool({ volumeL, units, sanitizer }, formatter) {
  return joinDetails(
    formatter.formatMeasure(volumeL, VOLUME_MEASURES[units]),
    SANITIZER_LABELS[sanitizer],
  );
}
