import * as fc from 'fast-check';
import { NativeModules } from 'react-native';

import {
  nativeNotifications as mockNotifications,
  resetNativeNotifications,
} from './utils/nativeNotifications';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Native modules that the presets lack, or answer with the wrong shape.
jest.mock('expo-notifications/build/NotificationCategoriesModule', () => mockNotifications);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => mockNotifications);
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockNotifications);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => mockNotifications);
jest.mock('expo-notifications/build/NotificationPresenterModule', () => mockNotifications);
jest.mock('expo-notifications/build/NotificationScheduler', () => mockNotifications);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockNotifications);
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

fc.configureGlobal({ seed: 20270714 });

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeNotifications();
});
