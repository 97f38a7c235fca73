export const exportMessages = {
  title: 'Export',
  format: 'Format',
  source: 'Text to export',
  original: 'Original',
  downloading: 'Downloading audio',
  shareLink: 'Share a link instead',
  formats: {
    txt: { name: 'TXT', description: 'Plain text', action: 'Export TXT' },
    srt: { name: 'SRT', description: 'Subtitles for video editors', action: 'Export SRT' },
    vtt: { name: 'VTT', description: 'Subtitles for the web', action: 'Export VTT' },
    audio: { name: 'Audio', description: 'The recording itself', action: 'Export audio' },
  },
  refusals: {
    transcript_empty: 'No speech was found, so there’s no text to export.',
    transcript_not_ready: 'The text can be exported once the transcript is done.',
    audio_not_ready: 'The audio can be exported once the whole recording is available.',
  },
};
