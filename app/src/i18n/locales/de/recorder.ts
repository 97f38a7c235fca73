import type { recorderMessages as englishMessages } from '../en/recorder';

export const recorderMessages: typeof englishMessages = {
  defaultTitle: 'Aufnahme, {{dateTime}}',
  start: 'Start',
  pause: 'Pause',
  resume: 'Weiter',
  stop: 'Stopp',
  bookmark: 'Markieren',
  bookmarkAdded: 'Lesezeichen bei {{time}} gesetzt',
  status: {
    idle: 'Bereit zur Aufnahme',
    starting: 'Startet …',
    recording: 'Aufnahme läuft',
    paused: 'Pausiert',
    saving: 'Speichert …',
  },
  mode: {
    label: 'Aufnahmemodus',
    quick: 'Kurz',
    meeting: 'Meeting',
    tooLongForQuick: 'Diese Aufnahme ist schon länger als die 30 Minuten von „Kurz“.',
  },
  timer: {
    idle: { quick: 'Bis zu 30 Minuten', meeting: 'Bis zu 4 Stunden · das Display bleibt an' },
    active: 'von {{cap}} · auf dem Handy gespeichert',
  },
  language: {
    title: 'Gesprochene Sprache',
    label: 'Gesprochene Sprache: {{language}}',
  },
  transcript: {
    title: 'Live-Text',
    idle: 'Deine Worte erscheinen hier, während du sprichst.',
    listening: 'Sayline hört zu. Die ersten Worte brauchen ein paar Sekunden.',
    notice: {
      offline: 'Offline. Die Aufnahme ist sicher, der Text folgt, sobald du wieder online bist.',
      wifi: 'Wartet auf WLAN. Die Aufnahme ist sicher, der Text folgt dann.',
      out_of_minutes:
        'Deine Minuten für diesen Monat sind aufgebraucht. Die Aufnahme ist sicher, du kannst sie später transkribieren.',
      unavailable: 'Live-Text ist gerade nicht verfügbar. Die Aufnahme ist sicher.',
    },
  },
  capWarning: {
    title: 'Weniger als zwei Minuten übrig.',
    quick: '„Kurz“ nimmt bis zu 30 Minuten auf.',
    meeting: '„Meeting“ nimmt bis zu 4 Stunden auf. Alles wird gespeichert.',
    switchToMeeting: 'Zu Meeting wechseln',
  },
  pauseReason: {
    call: {
      title: 'Für einen Anruf pausiert.',
      message: 'Alles Bisherige ist gespeichert. Tippe nach dem Anruf auf „Weiter“.',
    },
    microphone_in_use: {
      title: 'Das Mikrofon ist belegt.',
      message: 'Alles Bisherige ist gespeichert. Tippe auf „Weiter“, sobald es wieder frei ist.',
    },
    disk_full: {
      title: 'Dein Handy ist voll.',
      message:
        'Die bisherige Aufnahme bleibt erhalten. Schaffe Platz und tippe auf „Weiter“ oder „Stopp“.',
    },
    write_failed: {
      title: 'Das Speichern wurde unterbrochen.',
      message: 'Die bisherige Aufnahme bleibt erhalten. Tippe auf „Weiter“ oder „Stopp“.',
    },
  },
  startFailure: {
    microphone_in_use: {
      title: 'Das Mikrofon ist belegt.',
      message: 'Beende den Anruf oder die andere App und tippe auf „Start“.',
    },
    disk_full: { title: 'Dein Handy ist voll.', message: 'Schaffe Platz und tippe auf „Start“.' },
    write_failed: {
      title: 'Die Aufnahme konnte nicht starten.',
      message: 'Tippe noch einmal auf „Start“.',
    },
    too_short: {
      title: 'Es wurde nichts aufgenommen.',
      message: 'Tippe auf „Start“, sprich und tippe dann auf „Stopp“.',
    },
  },
  saved: {
    title: 'Aufnahme gespeichert',
    reason: {
      cap: 'Die Aufnahme hat ihr Zeitlimit erreicht und wurde beendet. Alles ist gespeichert.',
      disk_full:
        'Dein Handy ist voll, deshalb wurde die Aufnahme beendet. Alles bis dahin ist gespeichert.',
      recovered: 'Sayline wurde während der Aufnahme beendet. Alles bis dahin ist gespeichert.',
    },
    openNote: 'Notiz öffnen',
    recordAgain: 'Neue Aufnahme',
  },
  denied: {
    title: 'Mikrofon erlauben',
    message:
      'Sayline braucht das Mikrofon zum Aufnehmen und hört nur währenddessen zu. Schalte es in den Einstellungen ein.',
    openSettings: 'Einstellungen öffnen',
  },
  discard: {
    label: 'Aufnahme verwerfen',
    title: 'Diese Aufnahme verwerfen?',
    message: 'Die Aufnahme ({{duration}}) und ihr Transkript werden endgültig gelöscht.',
    confirm: 'Verwerfen',
    cancel: 'Behalten',
  },
  bar: {
    open: 'Aufnahme öffnen',
    pause: 'Aufnahme pausieren',
    resume: 'Aufnahme fortsetzen',
    stop: 'Aufnahme beenden',
  },
  notification: {
    channelName: 'Aufnahme',
    body: 'Wird beim Sprechen auf diesem Handy gespeichert.',
  },
};
