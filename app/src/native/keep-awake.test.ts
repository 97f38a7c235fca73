import { deactivateKeepAwake } from 'expo-keep-awake';
import { NativeKeepAwake } from './keep-awake';

jest.mock('expo-keep-awake', () => ({ deactivateKeepAwake: jest.fn() }));

test('resolves when a recording stops after the activity is gone', async () => {
  deactivateKeepAwake.mockRejectedValue(new Error('The current activity is no longer available'));

  await expect(new NativeKeepAwake().setEnabled(false)).resolves.toBeUndefined();
});
