export const noteMessages = {
  tabs: {
    label: 'Views of this note',
    text: 'Text',
    timestamps: 'Timestamps',
    ai: 'AI',
    translations: 'Translations',
  },
  header: {
    editTitle: '{{title}}, edit title',
    showDetails: '{{title}}, show details',
    readOnly: 'Shared by {{name}} · Read-only',
    inTeam: 'Shared with your team',
    hasLink: 'Has a public link',
  },
  rename: { title: 'Rename note', label: 'Title' },
  missing: {
    title: 'This note is no longer available',
    message: 'It was deleted, or it isn’t shared with you anymore.',
    back: 'Go back',
  },
  tags: {
    title: 'Tags',
    short: 'Tag',
    add: 'Add tag',
    edit: '{{names}}, edit tags',
    name: 'Tag name',
    placeholder: 'Find or create a tag',
    create: 'Create “{{name}}”',
    empty: 'Tags group your notes by course, project or person.',
  },
  find: {
    label: 'Find in note',
    position: '{{position, number}} of {{total, number}}',
    noMatches: 'No matches',
    previous: 'Previous match',
    next: 'Next match',
  },
  menu: {
    label: 'More actions',
    export: 'Export',
    shareLink: 'Share link',
    copyText: 'Copy transcript',
    retranscribe: 'Transcribe again',
    needsConnection: 'Available when you’re online',
    needsUpload: 'Available once the note is uploaded',
  },
  team: {
    moveIn: 'Move to team',
    moveOut: 'Move out of team',
    needsPlan: 'Part of the Teams plan',
    movedIn: 'Your team can now see this note',
    movedOut: 'Your team can no longer see this note',
  },
  retranscribe: {
    description: 'Which language is spoken in this recording?',
    confirmTitle: 'Transcribe again in {{language}}?',
    warning: 'The new transcript replaces this one, along with your corrections and translations.',
    free: 'The first repeat doesn’t use any of your minutes.',
    charged_one: 'It uses about {{count, number}} minute of your plan.',
    charged_other: 'It uses about {{count, number}} minutes of your plan.',
  },
  finishRecording: {
    action: 'Use what has arrived',
    title: 'Finish without the other phone?',
    message:
      'Do this if that phone is lost or broken. The audio that has arrived becomes this note. If the phone comes back with more, its whole recording is saved as a new note.',
    confirm: 'Finish note',
  },
  transcript: {
    follow: 'Follow playback',
    playHint: 'Plays from here',
    more: 'More',
    lineActions: 'More actions for this line',
  },
  correction: {
    action: 'Correct',
    title: 'Correct the text',
    label: 'Text at {{time}}',
    saved: 'Correction saved',
  },
  bookmarks: {
    title: 'Bookmarks',
    add: 'Add bookmark',
    remove: 'Remove bookmark',
    removeAt: 'Remove bookmark at {{time}}',
    playAt: 'Play from bookmark at {{time}}',
    marked: '(bookmarked)',
    added: 'Bookmark added',
    removed: 'Bookmark removed',
  },
  player: {
    label: 'Player',
    play: 'Play',
    pause: 'Pause',
    skip: { back: 'Back {{seconds}} seconds', forward: 'Forward {{seconds}} seconds' },
    speed: 'Playback speed, {{speed}}',
    position: 'Playback position',
    positionValue: '{{position}} of {{duration}}',
    expand: 'Show all player controls',
    collapse: 'Show fewer player controls',
    downloading: 'Downloading audio',
    failures: {
      recording_active: 'Finish your recording first, then play this note.',
      call_active: 'You can play this note once your call has ended.',
      audio_missing: 'The audio is still on its way. Try again in a moment.',
      conversion_pending: 'This phone can play this file once it has been uploaded and converted.',
      offline: 'The audio isn’t on this phone yet. Go online to download it.',
      download_failed: 'The audio couldn’t be downloaded. Tap Play to try again.',
      undecodable: 'This phone couldn’t play the audio. Try again, or export it.',
    },
  },
  status: {
    recording: {
      title: 'Still recording',
      message: 'The full transcript follows when you stop.',
      open: 'Open recorder',
    },
    offline: {
      title: 'Offline',
      message: 'Your recording is safe. It continues by itself when you’re back online.',
    },
    waitingForWifi: {
      title: 'Waiting for Wi-Fi',
      message:
        'Your recording is saved on this phone. To use mobile data, change the upload setting in Settings.',
    },
    unreachable: {
      title: 'Can’t reach Sayline',
      message: 'Your recording is safe. Sayline keeps trying by itself.',
    },
    uploading: { title: 'Uploading', message: 'Your recording is saved on this phone.' },
    otherDevice: {
      title: 'Waiting for the audio',
      message: 'The phone that has this recording hasn’t finished uploading it.',
    },
    queued: {
      title: 'Queued',
      message: 'Transcription starts in a moment. You can leave this screen.',
    },
    transcribing: { title: 'Transcribing', message: 'The text appears as it’s recognized.' },
    held: {
      title: 'Not enough minutes left',
      message:
        'Your recording is safe. It’s transcribed as soon as you upgrade, or when your minutes reset on {{date}}.',
      needsUpgrade:
        'Your recording is safe. It’s longer than your plan’s {{minutes, number}} minutes a month, so it’s transcribed as soon as you upgrade.',
    },
    failed: { title: 'Transcription failed', recordingIsSafe: 'Your recording is safe.' },
    retranscribing: {
      title: 'Transcribing again',
      message: 'This text stays until the transcript in {{language}} is done.',
    },
    retranscriptionFailed: {
      title: 'Couldn’t transcribe again',
      message: 'Your transcript is unchanged, and no minutes were used.',
    },
    noSpeech: {
      title: 'No speech found',
      message:
        'Play the recording to check it. If someone does speak, try again with their language.',
    },
  },
};
