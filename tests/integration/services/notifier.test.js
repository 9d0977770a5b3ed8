// The library's JavaScript runs for real, so its validation applies; only native modules are replaced.

import { Platform } from 'react-native';

import { createNotifier } from '../../../src/services/createNotifier';
import { nativeNotifications as native } from '../../utils/nativeNotifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const FIRE_AT = '2099-07-14T13:00:00.000Z';
const CONTENT = {
  title: 'Brush walls',
  body: 'Due now for Backyard',
  hasTaskActions: true,
  data: { taskId: 'task-1' },
};

function createResponse(actionIdentifier) {
  return {
    actionIdentifier,
    notification: { request: { identifier: 'id-1', content: { data: CONTENT.data } } },
  };
}

test('schedules a date trigger under the id that it reports', async () => {
  const notifier = createNotifier();

  await notifier.schedule('task-1', FIRE_AT, CONTENT);

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
    notifier.getNotificationId('task-1', FIRE_AT),
    {
      title: CONTENT.title,
      body: CONTENT.body,
      data: CONTENT.data,
      sound: true,
      categoryIdentifier: 'task',
    },
    { type: 'date', timestamp: Date.parse(FIRE_AT), channelId: 'reminders' },
  );
});

test('registers Done and Snooze buttons that open the app', async () => {
  await createNotifier().schedule('task-1', FIRE_AT, CONTENT);

  expect(native.setNotificationCategoryAsync.mock.calls[0][1]).toMatchObject([
    { identifier: 'done', options: { opensAppToForeground: true } },
    { identifier: 'snooze', options: { opensAppToForeground: true } },
  ]);
});

test('never schedules a past date', async () => {
  expect(await createNotifier().schedule('task-1', '2001-01-01T00:00:00.000Z', CONTENT)).toBeNull();
});

test('schedules nothing without permission', async () => {
  native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createNotifier().schedule('task-1', FIRE_AT, CONTENT)).toBeNull();
});

test('cancels by id', async () => {
  await createNotifier().cancel('id-1');

  expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
});

test('lists the scheduled ids', async () => {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'id-1', content: {} }]);

  expect(await createNotifier().listScheduledIds()).toEqual(['id-1']);
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'undetermined', granted: false, canAskAgain: true, ios: { status: 3 } }, 'granted'],
])('permission %j is "%s"', async (permission, expectedStatus) => {
  native.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createNotifier().permissionStatus()).toBe(expectedStatus);
});

test('on Android the channel exists before the prompt', async () => {
  let channelCount;
  native.requestPermissionsAsync.mockImplementation(() => {
    channelCount = native.setNotificationChannelAsync.mock.calls.length;
  });

  await createNotifier().requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ['done', 'done'],
])('the launch response %s is delivered as "%s"', (actionIdentifier, expectedAction) => {
  native.getLastNotificationResponse.mockReturnValue(createResponse(actionIdentifier));
  const listener = jest.fn();

  createNotifier().subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: expectedAction, data: CONTENT.data }]]);
});

test('the launch response is cleared once it is delivered', () => {
  native.getLastNotificationResponse.mockReturnValue(createResponse('done'));

  createNotifier().subscribeToResponses(jest.fn());

  expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
