import type { settingsMessages as englishMessages } from '../en/settings';

export const settingsMessages: typeof englishMessages = {
  title: 'Einstellungen',
  account: {
    hint: 'Öffnet die Tarife',
    usage: '{{used, number}} von {{limit, number}} Minuten',
    resets: 'Neu ab {{date}}',
  },
  sections: { recording: 'Aufnahme', phone: 'Dieses Handy' },
  language: {
    label: 'Sprache',
    description: 'Für neue Aufnahmen und Importe. Du kannst sie für jede Notiz ändern.',
  },
  mode: {
    label: 'Modus',
    quick: 'Kurz',
    quickDescription: 'Bis zu {{minutes, number}} Minuten',
    meeting: 'Meeting',
    meetingDescription: 'Bis zu {{hours, number}} Stunden, Display bleibt an',
  },
  vocabulary: {
    label: 'Wortschatz',
    none: 'Leer',
    count_one: '{{count, number}} Begriff',
    count_other: '{{count, number}} Begriffe',
    description: 'Füge Namen und Begriffe hinzu, damit neue Transkripte sie richtig schreiben.',
    field: 'Name oder Begriff',
    placeholder: 'Zum Beispiel Kubernetes',
    add: 'Hinzufügen',
    remove: '{{term}} entfernen',
    empty: 'Noch keine Begriffe. Trenne mehrere mit Kommas.',
    tooLong: 'Ein Begriff darf bis zu {{maxLength, number}} Zeichen haben.',
    tooMany: 'Der Wortschatz fasst bis zu {{maxCount, number}} Begriffe. Entferne zuerst einen.',
    duplicate: 'Das steht schon in deinem Wortschatz.',
  },
  appearance: { label: 'Darstellung', system: 'System', light: 'Hell', dark: 'Dunkel' },
  wifiOnly: 'Nur im WLAN hochladen',
  storage: {
    label: 'Speicher',
    description: 'Audio, das Sayline auf diesem Handy aufbewahrt.',
    removable: 'Hochgeladene Kopien',
    required: 'Nur auf diesem Handy',
    explanation:
      'Hochgeladenes Audio wird beim Abspielen neu geladen. Audio, das nur auf diesem Handy liegt, wird nie entfernt.',
    remove: 'Kopien entfernen',
    confirmTitle: '{{size}} freigeben?',
    confirmMessage:
      'Notizen und Transkripte bleiben. Zum Abspielen dieser Aufnahmen brauchst du dann eine Verbindung.',
    confirm: 'Entfernen',
    removed: 'Lokale Kopien entfernt',
  },
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Notizen werden von diesem Handy entfernt. Nach der nächsten Anmeldung sind sie wieder da.',
    unsentRecordings_one:
      '{{count, number}} Aufnahme ist noch nicht hochgeladen. Sie bleibt sicher auf diesem Handy und wird hochgeladen, wenn du dich wieder mit {{email}} anmeldest.',
    unsentRecordings_other:
      '{{count, number}} Aufnahmen sind noch nicht hochgeladen. Sie bleiben sicher auf diesem Handy und werden hochgeladen, wenn du dich wieder mit {{email}} anmeldest.',
    unsentChanges:
      'Deine letzten Änderungen sind noch nicht gesendet. Sie bleiben sicher auf diesem Handy und werden gesendet, wenn du dich wieder mit {{email}} anmeldest.',
  },
  deleteAccount: {
    label: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Alle deine Aufnahmen, Transkripte und Links werden endgültig gelöscht. Das lässt sich nicht rückgängig machen.',
    team: 'Dein Team wird aufgelöst. Die Mitglieder behalten ihre eigenen Notizen.',
    subscription: 'Ein Abo endet dadurch nicht: Kündige es in deinem Store-Konto.',
  },
  version: 'Sayline {{version}}',
};
