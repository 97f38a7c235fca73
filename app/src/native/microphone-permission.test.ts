import { Platform } from 'react-native';
import { check, request, requestNotifications } from 'react-native-permissions';
import { NativeMicrophonePermission } from './microphone-permission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function createPermission(platform, statusBefore, statusAfter) {
  jest.clearAllMocks();
  Platform.OS = platform;
  check.mockResolvedValue(statusBefore);
  request.mockResolvedValue(statusAfter);
  return new NativeMicrophonePermission();
}

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('resolves the result %s to %s', async (status, expected) => {
  const permission = createPermission('ios', 'denied', status);

  expect(await permission.request()).toBe(expected);
});

test.each([
  ['android', 1],
  ['ios', 0],
])('on %s, follows the first grant with %i notification requests', async (platform, count) => {
  const permission = createPermission(platform, 'denied', 'granted');

  await permission.request();

  expect(requestNotifications).toHaveBeenCalledTimes(count);
});

test('shows no dialog once the microphone is allowed', async () => {
  const permission = createPermission('android', 'granted');

  expect(await permission.request()).toBe(true);
  expect(request).not.toHaveBeenCalled();
  expect(requestNotifications).not.toHaveBeenCalled();
});
