export const settingsMessages = {
  title: 'Settings',
  account: {
    hint: 'Opens the plans',
    usage: '{{used, number}} of {{limit, number}} minutes',
    resets: 'Resets {{date}}',
  },
  sections: { recording: 'Recording', phone: 'This phone' },
  language: {
    label: 'Default language',
    description: 'For new recordings and imports. You can still change it for each note.',
  },
  mode: {
    label: 'Default mode',
    quick: 'Quick',
    quickDescription: 'Up to {{minutes, number}} minutes',
    meeting: 'Meeting',
    meetingDescription: 'Up to {{hours, number}} hours, and the screen stays on',
  },
  vocabulary: {
    label: 'Vocabulary',
    none: 'None',
    count_one: '{{count, number}} term',
    count_other: '{{count, number}} terms',
    description: 'Add names and terms, so that new transcripts spell them your way.',
    field: 'Name or term',
    placeholder: 'For example, Kubernetes',
    add: 'Add',
    remove: 'Remove {{term}}',
    empty: 'No terms yet. Separate several with commas.',
    tooLong: 'A term can have up to {{maxLength, number}} characters.',
    tooMany: 'The vocabulary holds up to {{maxCount, number}} terms. Remove one first.',
    duplicate: 'That’s already in your vocabulary.',
  },
  appearance: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  wifiOnly: 'Upload on Wi-Fi only',
  storage: {
    label: 'Storage used',
    description: 'Audio that Sayline keeps on this phone.',
    removable: 'Uploaded copies',
    required: 'Only on this phone',
    explanation:
      'Uploaded audio downloads again when you play it. Audio that is only on this phone is never removed.',
    remove: 'Remove uploaded copies',
    confirmTitle: 'Free up {{size}}?',
    confirmMessage:
      'Your notes and transcripts stay. Playing one of these recordings will need a connection.',
    confirm: 'Remove',
    removed: 'Local copies removed',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your notes are removed from this phone. They come back when you sign in again.',
    unsentRecordings_one:
      '{{count, number}} recording hasn’t been uploaded yet. It stays safe on this phone, and uploads when you sign in again with {{email}}.',
    unsentRecordings_other:
      '{{count, number}} recordings haven’t been uploaded yet. They stay safe on this phone, and upload when you sign in again with {{email}}.',
    unsentChanges:
      'Your latest changes haven’t been sent yet. They stay safe on this phone, and are sent when you sign in again with {{email}}.',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'All your recordings, transcripts and links are deleted for good. This can’t be undone.',
    team: 'Your team closes too. Its members keep their own notes.',
    subscription: 'This doesn’t end a subscription: cancel it in your store account.',
  },
  version: 'Sayline {{version}}',
};
