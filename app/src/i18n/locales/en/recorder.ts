export const recorderMessages = {
  defaultTitle: 'Recording, {{dateTime}}',
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  bookmark: 'Bookmark',
  bookmarkAdded: 'Bookmark added at {{time}}',
  status: {
    idle: 'Ready to record',
    starting: 'Starting…',
    recording: 'Recording',
    paused: 'Paused',
    saving: 'Saving…',
  },
  mode: {
    label: 'Recording mode',
    quick: 'Quick',
    meeting: 'Meeting',
    tooLongForQuick: 'This recording is already longer than Quick’s 30 minutes.',
  },
  timer: {
    idle: { quick: 'Up to 30 minutes', meeting: 'Up to 4 hours · the screen stays on' },
    active: 'of {{cap}} · saved on this phone',
  },
  language: {
    title: 'Spoken language',
    label: 'Spoken language: {{language}}',
  },
  transcript: {
    title: 'Transcript so far',
    idle: 'Your words appear here as you speak.',
    listening: 'Listening. The first words take a few seconds.',
    notice: {
      offline: 'Offline. The recording is safe, and the text catches up when you’re back.',
      wifi: 'Waiting for Wi-Fi. The recording is safe, and the text catches up then.',
      out_of_minutes:
        'You’re out of minutes this month. The recording is safe, and you can transcribe it later.',
      unavailable: 'Live text is unavailable right now. The recording is safe.',
    },
  },
  capWarning: {
    title: 'Less than two minutes left.',
    quick: 'Quick records up to 30 minutes.',
    meeting: 'Meeting records up to 4 hours. Everything is saved.',
    switchToMeeting: 'Switch to Meeting',
  },
  pauseReason: {
    call: {
      title: 'Paused for a call.',
      message: 'Everything so far is saved. Tap Resume after the call.',
    },
    microphone_in_use: {
      title: 'The microphone is in use.',
      message: 'Everything so far is saved. Tap Resume when the call or other app is done.',
    },
    disk_full: {
      title: 'Your phone is full.',
      message: 'The audio so far is kept. Free up some space, then tap Resume or Stop.',
    },
    write_failed: {
      title: 'Saving was interrupted.',
      message: 'The audio so far is kept. Tap Resume to go on, or Stop to finish.',
    },
  },
  startFailure: {
    microphone_in_use: {
      title: 'The microphone is in use.',
      message: 'End the call or close the other app, then tap Start.',
    },
    disk_full: { title: 'Your phone is full.', message: 'Free up some space, then tap Start.' },
    write_failed: { title: 'Recording couldn’t start.', message: 'Tap Start to try again.' },
    too_short: { title: 'Nothing was recorded.', message: 'Tap Start, speak, and then tap Stop.' },
  },
  saved: {
    title: 'Recording saved',
    reason: {
      cap: 'The recording reached its time limit and stopped. Everything is saved.',
      disk_full:
        'Your phone ran out of space, so the recording stopped. The audio so far is saved.',
      recovered: 'Sayline closed while recording. The audio up to then is saved.',
    },
    openNote: 'Open note',
    recordAgain: 'Start a new recording',
  },
  denied: {
    title: 'Allow the microphone',
    message:
      'Sayline needs the microphone to record, and listens only while you record. Turn it on in Settings.',
    openSettings: 'Open Settings',
  },
  discard: {
    label: 'Discard recording',
    title: 'Discard this recording?',
    message: 'The audio ({{duration}}) and its transcript will be deleted for good.',
    confirm: 'Discard',
    cancel: 'Keep it',
  },
  bar: {
    open: 'Open the recorder',
    pause: 'Pause recording',
    resume: 'Resume recording',
    stop: 'Stop recording',
  },
  notification: {
    channelName: 'Recording',
    body: 'Saved on this phone as you speak.',
  },
};
