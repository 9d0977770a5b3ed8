import { createEmitter } from './createEmitter';
import { createFakeClock } from './createFakeClock';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeInsightSource, createFakeWeatherSource } from './createFakeSources';
import { createMemoryStorage } from './createMemoryStorage';
import { US_REGION } from './regions';
import { TextDateTimePicker } from './TextDateTimePicker';
import { createSequentialId, NOW } from '../scenarios/factories';

function createFakeFiles() {
  const recordShare = async (item) => void files.sharedItems.push(item);
  const files = {
    sharedItems: [],
    fileToPick: null,
    shareFile: recordShare,
    sharePdf: recordShare,
    shareText: (text) => recordShare({ text }),
    pickFile: async () => files.fileToPick,
  };
  return files;
}

function createFakeLocation() {
  const location = {
    result: { lat: 33.4484, lon: -112.074 },
    readPosition: async () => location.result,
  };
  return location;
}

function createFakeHaptics() {
  const events = [];
  return {
    events,
    playSelection: () => events.push('selection'),
    playSuccess: () => events.push('success'),
  };
}

function createFakeWakeLock() {
  const wakeLock = {
    isHeld: false,
    acquireLock() {
      wakeLock.isHeld = true;
      return () => {
        wakeLock.isHeld = false;
      };
    },
  };
  return wakeLock;
}

/** Returns a stand-in for every service, except those given. */
export function createFakeServices({ now = NOW, clock = createFakeClock(now), ...services } = {}) {
  const foreground = createEmitter();
  return {
    clock,
    appLifecycle: { subscribeToForeground: foreground.subscribe, emitForeground: foreground.emit },
    createId: createSequentialId,
    dateTimePicker: { InlinePicker: TextDateTimePicker },
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    location: createFakeLocation(),
    wakeLock: createFakeWakeLock(),
    storage: createMemoryStorage(),
    region: US_REGION,
    notifier: createFakeNotifier(clock),
    weatherSource: createFakeWeatherSource(clock),
    insightSource: createFakeInsightSource(),
    ...services,
  };
}
