export const importMessages = {
  title: 'Import audio',
  defaultTitle: 'Imported audio',
  copying: 'Copying the file…',
  language: 'Spoken language',
  languageHint: 'Auto works for most recordings. Choose the language for short or noisy ones.',
  submit: 'Transcribe',
  offline: 'The file is saved now and transcribed when you’re back.',
  chooseAnother: 'Choose another file',
  nextFile: 'Skip this file',
  pickerFailed: 'Your files couldn’t be opened. Please try again.',
  refusal: {
    too_large: {
      title: 'This file is too large',
      message: '“{{name}}” is larger than 500 MB. Split it, or save it as M4A or MP3.',
    },
    empty: {
      title: 'This file is empty',
      message: '“{{name}}” has no audio in it. If it’s still downloading, try again afterwards.',
    },
    unsupported: {
      title: 'This type of file isn’t supported',
      message: '“{{name}}” isn’t audio that Sayline can read. Use M4A, MP3, WAV, AAC or OGG.',
    },
    disk_full: {
      title: 'Your phone is full',
      message: 'There’s no room for a copy of “{{name}}”. Free up some space and try again.',
    },
    unreadable: {
      title: 'This file couldn’t be copied',
      message: '“{{name}}” is unchanged. If it’s stored in the cloud, download it and try again.',
    },
  },
};
