import { pressControl } from '@sayline/dev/testing/app/press-control';
import { renderNoteDetail } from '@sayline/dev/testing/app/render-note-detail';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function findInNote(query) {
  await screen.findByText('Good morning.');
  await pressControl('button', 'Find in note');
  fireEvent.changeText(screen.getByLabelText('Find in note'), query);
}

describe('the transcript', () => {
  it('sets the segments between two pauses as one selectable paragraph', async () => {
    const segments = ['One.', 'Two.', { text: 'Three.', startMs: 13_000, endMs: 15_000 }];

    await renderNoteDetail({ segments });

    expect(await screen.findByText('One. Two.')).toHaveProp('selectable', true);
  });

  it('puts no space between Chinese sentences', async () => {
    await renderNoteDetail({ note: { languageDetected: 'zh' }, segments: ['早上好。', '请坐。'] });

    expect(await screen.findByText('早上好。请坐。')).toBeOnTheScreen();
  });

  it('sets Arabic right to left', async () => {
    await renderNoteDetail({ note: { languageDetected: 'ar' }, segments: ['صباح الخير'] });

    await pressControl('tab', 'Timestamps');

    expect(await screen.findByText('صباح الخير')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('mounts only the first rows of a four-hour note', async () => {
    await renderNoteDetail({ segments: Array(2880).fill('A sentence.') });

    await pressControl('tab', 'Timestamps');

    expect((await screen.findAllByText('A sentence.')).length).toBeLessThan(50);
  });

  it('plays from a tapped segment', async () => {
    const { services } = await renderNoteDetail();
    await pressControl('tab', 'Timestamps');

    await pressControl('button', '00:05 The video is ready.');

    await waitFor(() => expect(services.audioPlayer.playback?.positionMs).toBe(5000));
  });

  it('shows a correction in place of the segment', async () => {
    await renderNoteDetail({ isOffline: true });
    await pressControl('tab', 'Timestamps');
    fireEvent(await screen.findByRole('button', { name: '00:00 Good morning.' }), 'longPress');
    await pressControl('button', 'Correct');

    fireEvent.changeText(await screen.findByLabelText('Text at 00:00'), 'Good evening.');
    await pressControl('button', 'Save');

    expect(await screen.findByRole('button', { name: '00:00 Good evening.' })).toBeOnTheScreen();
  });
});

describe('Find in note', () => {
  it('counts matches whatever their case and accents', async () => {
    await renderNoteDetail();

    await findInNote('VIDEO');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  it('finds a phrase that spans two segments', async () => {
    await renderNoteDetail();

    await findInNote('ready. send');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it('wraps from the first match to the last', async () => {
    await renderNoteDetail();
    await findInNote('video');
    await screen.findByText('1 of 2');

    await pressControl('button', 'Previous match');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderNoteDetail();

    await findInNote('100%');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('opens at the match of a search result', async () => {
    await renderNoteDetail({ params: { query: 'video', positionMs: 10_000 } });

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 10 });
  });

  it('stays closed for a search result that matched only the title', async () => {
    await renderNoteDetail({ params: { query: 'lecture' } });

    expect(screen.queryByRole('button', { name: 'Next match' })).toBeNull();
  });
});
