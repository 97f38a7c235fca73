export const translationsMessages = {
  translate: 'Translate',
  showOriginal: 'Show original',
  sheet: { title: 'Translate to', description: 'This note is in {{language}}.' },
  pending: 'Translating into {{language}}…',
  updating: 'Updating the translation…',
  pendingHint: 'It keeps going if you leave this screen.',
  ready: 'The translation into {{language}} is ready.',
  failed: {
    title: 'The translation stopped',
    message: 'Retry continues where it left off.',
  },
  updateFailed: 'The latest corrections aren’t translated yet.',
  empty: {
    title: 'No translations yet',
    message: 'Read this note in more than 120 languages, in step with the audio.',
  },
  unavailable: {
    read_only: 'Only the owner of this note can translate it. Their translations appear here.',
    transcript_pending: 'You can translate this note once the transcript is done.',
    transcript_empty: 'No speech was found in this recording, so there is nothing to translate.',
    offline: 'You’re offline. Translating needs a connection.',
  },
};
