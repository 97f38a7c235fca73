import { createAudioFile, createTranscriptFile } from './export-file';

const cues = [
  { startMs: 0, endMs: 1500, text: 'Good morning.' },
  { startMs: 4000, endMs: 6000, text: 'Please sit down.' },
];

describe('createTranscriptFile', () => {
  it('exports only the full text as TXT', () => {
    expect(createTranscriptFile({ title: 'Lecture', format: 'txt', cues })).toEqual({
      fileName: 'Lecture.txt',
      mimeType: 'text/plain',
      content: { text: 'Good morning. Please sit down.' },
    });
  });

  it('names a translation by its language', () => {
    const file = createTranscriptFile({
      title: 'Lecture',
      format: 'vtt',
      cues,
      languageCode: 'fr',
    });

    expect(file).toMatchObject({ fileName: 'Lecture.fr.vtt', mimeType: 'text/vtt' });
  });
});

describe('createAudioFile', () => {
  it('takes the extension and MIME type from the stored file', () => {
    expect(createAudioFile('Lecture', 'audio/1.MP3')).toEqual({
      fileName: 'Lecture.mp3',
      mimeType: 'audio/mpeg',
      content: { path: 'audio/1.MP3' },
    });
  });
});
