import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { WelcomeScreen } from './WelcomeScreen';

async function pressSignIn(identityResult) {
  const services = createMemoryServices();
  services.identityProvider.nextResult = identityResult;
  const requestIdToken = jest.spyOn(services.identityProvider, 'requestIdToken');
  await renderScreen(WelcomeScreen, { services, isSignedOut: true });
  fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
  await waitFor(() => expect(requestIdToken).toHaveBeenCalled());
}

test('a failed sign-in shows an error without the exception text, and Retry', async () => {
  await pressSignIn(new Error('org.openid.appauth error -5'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Sign-in didn’t work\./);
  expect(screen.queryByText(/appauth/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a cancelled sign-in shows no error', async () => {
  await pressSignIn(null);

  await screen.findByRole('button', { name: 'Continue with Google', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});
