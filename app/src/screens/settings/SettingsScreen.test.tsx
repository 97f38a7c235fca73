import { createMemoryServices } from '@sayline/dev/devices/memory/memory-services';
import { buildAccount } from '@sayline/dev/testing/app/fixtures';
import { importTestAudio, openTestAccount } from '@sayline/dev/testing/app/open-test-account';
import { pressButton, pressControl } from '@sayline/dev/testing/app/press-control';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { scriptApiRoutes } from '@sayline/dev/testing/app/script-api-routes';
import { buildTeamAccount, TEAM_OWNER } from '@sayline/dev/testing/app/team-fixtures';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings({ scripts = {}, ...options } = {}) {
  scriptApiRoutes(scripts);
  return renderScreen(SettingsScreen, options);
}

it('shows the minutes used of the plan’s limit', async () => {
  const account = buildAccount({ user: { plan: 'solo', minutesUsedThisMonth: 412 } });

  await renderSettings({ account });

  expect(await screen.findByText('412 of 1,200 minutes')).toBeOnTheScreen();
});

it('leads from the account to Plans', async () => {
  const { getCurrentRoute } = await renderSettings();

  await pressButton('owner@example.com');

  expect(getCurrentRoute().name).toBe('Plans');
});

it.each([
  ['Default language', 'French'],
  ['Default mode', 'Meeting'],
  ['Appearance', 'Dark'],
])('changes %s without a connection to the server', async (label, option) => {
  await renderSettings();

  await pressButton(new RegExp(`^${label}, `));
  await userEvent.press(await screen.findByRole('radio', { name: option }));

  expect(await screen.findByRole('button', { name: `${label}, ${option}` })).toBeOnTheScreen();
});

it('turns on uploading on Wi-Fi only', async () => {
  await renderSettings();

  await userEvent.press(await screen.findByRole('switch', { name: 'Upload on Wi-Fi only' }));

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

describe('vocabulary', () => {
  it('adds a term', async () => {
    await renderSettings();
    await pressButton('Vocabulary, None');

    fireEvent.changeText(await screen.findByLabelText('Name or term'), 'Kubernetes');
    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Remove Kubernetes' })).toBeOnTheScreen();
  });

  it('removes a term', async () => {
    await renderSettings({ account: buildAccount({ user: { vocabulary: ['Kubernetes'] } }) });
    await pressButton('Vocabulary, 1 term');

    await pressButton('Remove Kubernetes');

    expect(await screen.findByText(/No terms yet/)).toBeOnTheScreen();
  });

  it('keeps typed text when the sheet is closed', async () => {
    await renderSettings();
    await pressButton('Vocabulary, None');
    fireEvent.changeText(await screen.findByLabelText('Name or term'), 'Kuber');

    await pressButton('Close');
    await pressButton('Vocabulary, None');

    expect(await screen.findByLabelText('Name or term')).toHaveDisplayValue('Kuber');
  });
});

describe('with a recording that has not been uploaded', () => {
  async function renderWithRecording() {
    const services = createMemoryServices();
    const context = await openTestAccount({ services });
    await importTestAudio(context, new Uint8Array(2000));
    await context.close();
    await renderSettings({ services });
  }

  it('says that signing out keeps it', async () => {
    await renderWithRecording();

    await pressButton('Sign out');

    expect(await screen.findByText(/1 recording hasn’t been uploaded yet/)).toBeOnTheScreen();
  });

  it('does not offer to remove its audio', async () => {
    await renderWithRecording();

    await pressButton(/^Storage used, 2/);

    expect(await screen.findByRole('button', { name: 'Remove uploaded copies' })).toBeDisabled();
  });
});

describe('deleting the account', () => {
  it('tells an owner about the team and the store subscription', async () => {
    await renderSettings({ account: buildTeamAccount(TEAM_OWNER) });

    await pressButton('Delete account');

    expect(
      await screen.findByText(/Your team closes too.*cancel it in your store account/s),
    ).toBeOnTheScreen();
  });

  it('shows a failure in the dialog', async () => {
    await renderSettings({ scripts: { deleteAccount: () => 'internal_error' } });
    await pressButton('Delete account');

    await pressButton('Delete account');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });
});

it.each([
  ['Terms of Use', 'https://sayline.test/terms'],
  ['Privacy Policy', 'https://sayline.test/privacy'],
])('opens the %s in the browser', async (name, url) => {
  const { services } = await renderSettings();

  await pressControl('link', name);

  expect(services.browser.openedUrls).toEqual([url]);
});
