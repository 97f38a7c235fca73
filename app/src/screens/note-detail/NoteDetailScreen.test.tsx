import { pressControl } from '@sayline/dev/testing/app/press-control';
import { randomUUID } from 'node:crypto';
import { renderNoteDetail } from '@sayline/dev/testing/app/render-note-detail';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { NoteDetailScreen } from './NoteDetailScreen';

const TEAMMATE_NOTE = { ownerId: randomUUID(), ownerName: 'Member', teamId: randomUUID() };

describe('the header', () => {
  it('shows the duration and the language', async () => {
    await renderNoteDetail({ note: { durationSec: 4325, languageDetected: 'es' } });

    expect(screen.getByText(/1:12:05 · Spanish/)).toBeOnTheScreen();
  });

  it('shows a new title after saving it', async () => {
    await renderNoteDetail();
    await pressControl('button', 'Lecture, edit title');

    fireEvent.changeText(await screen.findByLabelText('Title'), '  Cell biology ');
    await pressControl('button', 'Save');

    expect(
      await screen.findByRole('button', { name: 'Cell biology, edit title' }),
    ).toBeOnTheScreen();
  });

  it('refuses a title of 121 characters', async () => {
    await renderNoteDetail();
    await pressControl('button', 'Lecture, edit title');

    fireEvent.changeText(await screen.findByLabelText('Title'), 'a'.repeat(121));
    await pressControl('button', 'Save');

    expect(await screen.findByText('Use at most 120 characters.')).toBeOnTheScreen();
  });

  it('adds a tag that is still in the field when Done is pressed', async () => {
    await renderNoteDetail();
    await pressControl('button', 'Add tag');

    fireEvent.changeText(await screen.findByLabelText('Tag name'), ' biology ');
    await pressControl('button', 'Done');

    expect(await screen.findByRole('button', { name: 'biology, edit tags' })).toBeOnTheScreen();
  });

  it('keeps a tag name of 31 characters in the field, with the reason', async () => {
    await renderNoteDetail();
    await pressControl('button', 'Add tag');

    fireEvent.changeText(await screen.findByLabelText('Tag name'), 'a'.repeat(31));
    await pressControl('button', 'Done');

    expect(await screen.findByText('Use at most 30 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('a'.repeat(31));
  });
});

describe('the header on a short screen', () => {
  const regularWindow = Dimensions.get('window');

  beforeEach(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } }));
  afterAll(() => Dimensions.set({ window: regularWindow }));

  it.each(['AI', 'Translations'])('stays collapsed when %s follows the AI tab', async name => {
    await renderNoteDetail();
    await pressControl('tab', 'AI');

    await pressControl('tab', name);

    expect(screen.getByRole('button', { name: 'Lecture, show details' })).toBeOnTheScreen();
  });
});

describe('the action menu', () => {
  it('copies the whole transcript', async () => {
    const { services } = await renderNoteDetail({ segments: ['One.', 'Two.'] });
    await pressControl('button', 'More actions');

    await pressControl('button', 'Copy transcript');

    await waitFor(() => expect(services.clipboard.text).toBe('One. Two.'));
  });

  it('refuses to copy a transcript whose segments have not all been synced', async () => {
    await renderNoteDetail({ note: { segmentCount: 2 }, segments: ['One.'] });
    await pressControl('button', 'More actions');

    await pressControl('button', 'Copy transcript');

    expect(await screen.findByText(/The transcript isn’t finished yet/)).toBeOnTheScreen();
  });

  it('leads from Move to team to Plans without the Teams plan', async () => {
    const { getCurrentRoute } = await renderNoteDetail();
    await pressControl('button', 'More actions');

    await pressControl('button', /Move to team/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Plans', params: { plan: 'teams' } });
  });

  it('disables Transcribe again while offline', async () => {
    await renderNoteDetail({ isOffline: true });

    await pressControl('button', 'More actions');

    expect(await screen.findByRole('button', { name: /Transcribe again/ })).toBeDisabled();
  });

  it('warns about what Transcribe again replaces and costs', async () => {
    const note = { hasFreeRetranscription: false, durationSec: 150 };
    await renderNoteDetail({ note });
    await pressControl('button', 'More actions');
    await pressControl('button', 'Transcribe again');

    await pressControl('radio', 'French');

    expect(
      await screen.findByText(/corrections and translations.*about 3 minutes/),
    ).toBeOnTheScreen();
  });

  it('leaves the link off, with the reason, when creating it fails', async () => {
    await renderNoteDetail({ routeScripts: { shareNote: () => 'service_unavailable' } });
    await pressControl('button', 'More actions');
    await pressControl('button', 'Share link');

    await pressControl('switch', 'Public link');

    expect(await screen.findByText(/Sayline is unavailable right now/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Public link' })).not.toBeChecked();
  });

  it('leaves the note and offers Undo after deleting it', async () => {
    const { getCurrentRoute } = await renderNoteDetail();
    await pressControl('button', 'More actions');
    await pressControl('button', 'Delete');

    await pressControl('button', 'Delete note');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Tabs');
  });

  it('warns that a deletion made offline leaves the link working', async () => {
    const shareLink = { id: 'link', url: 'https://example.com/s/link', includeAudio: false };
    await renderNoteDetail({ note: { shareLink }, isOffline: true });
    await pressControl('button', 'More actions');

    await pressControl('button', 'Delete');

    expect(await screen.findByText(/keeps working until this phone is back/)).toBeOnTheScreen();
  });

  it('keeps a live link on, and refuses changes to it, while offline', async () => {
    const shareLink = { id: 'link', url: 'https://example.com/s/link', includeAudio: false };
    await renderNoteDetail({ note: { shareLink }, isOffline: true });
    await pressControl('button', 'More actions');

    await pressControl('button', 'Share link');

    const linkSwitch = await screen.findByRole('switch', { name: 'Public link', checked: true });
    expect(linkSwitch).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Revoke link' })).toBeDisabled();
  });
});

describe("a teammate's note", () => {
  it('names its owner and has no editing controls', async () => {
    await renderNoteDetail({ note: TEAMMATE_NOTE });

    expect(screen.getByText('Shared by Member · Read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /edit title|Add tag|Add bookmark/ })).toBeNull();
  });

  it('offers export, but no change, in its menu', async () => {
    await renderNoteDetail({ note: TEAMMATE_NOTE });

    await pressControl('button', 'More actions');

    expect(await screen.findByRole('button', { name: 'Copy transcript' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Share link|team|again|Delete/ })).toBeNull();
  });
});

it('says that a missing note is no longer available', async () => {
  await renderScreen(NoteDetailScreen, { name: 'NoteDetail', params: { noteId: randomUUID() } });

  expect(await screen.findByText('This note is no longer available')).toBeOnTheScreen();
});
