import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import '../../src/index';
import {
  advanceTimers,
  fillFields,
  getControl,
  pressControls,
  PUMP_CARD,
  runEvent,
} from '../utils/app';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'en-US',
      languageCode: 'en',
      regionCode: 'US',
      measurementSystem: 'us',
      currencyCode: 'USD',
    },
  ],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

const [RootComponent] = registerRootComponent.mock.lastCall;

async function launchProductionApp() {
  render(<RootComponent />);
  await advanceTimers();
  await advanceTimers();
}

async function pickStartTime(date) {
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, date));
    await pressControls(/^Start time/);
  } else {
    await pressControls(/^Start time/);
    await runEvent(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
    await pressControls('Set time');
  }
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await launchProductionApp();
  await pressControls('Add your pool');
  await fillFields({ 'Pool name': 'Backyard', 'Water volume': '10,000', 'Pump flow': '45' });
  await pressControls('Save pool');
});

test('goes from Welcome to a dose and still has it after a relaunch', async () => {
  await pressControls('New test', 'Free chlorine 1', 'Save test');

  screen.unmount();
  await launchProductionApp();
  await pressControls(/^Test first/);

  expect(screen.getByText('25.6 fl oz')).toBeOnTheScreen();
});

test('takes a time from the platform’s picker', async () => {
  await pressControls(PUMP_CARD);

  await pickStartTime(new Date(2027, 6, 14, 20, 0));

  expect(screen.getByText('Start 8:00 PM')).toBeOnTheScreen();
});

test('has no AI source without a configured address', async () => {
  await pressControls('Settings');

  expect(getControl('AI insights')).toBeDisabled();
  expect(screen.getByText(/worked out on your phone/)).toBeOnTheScreen();
});
