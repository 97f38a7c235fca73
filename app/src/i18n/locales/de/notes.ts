import type { notesMessages as englishMessages } from '../en/notes';

export const notesMessages: typeof englishMessages = {
  title: 'Notizen',
  loading: 'Deine Notizen werden geladen',
  status: {
    recording: 'Aufnahme läuft',
    draft: 'Entwurf',
    held: 'Minuten fehlen',
    uploading: 'Hochladen {{percent}}',
    waitingForConnection: 'Wartet auf Upload',
    waitingForWifi: 'Wartet auf WLAN',
    queued: 'In Warteschlange',
    transcribing: 'Transkription {{percent}}',
    done: 'Fertig',
    failed: 'Fehlgeschlagen',
  },
  card: {
    noSpeech: 'In dieser Aufnahme wurde keine Sprache erkannt.',
    moreTags: '+{{count, number}}',
    options: 'Optionen',
  },
  announcements: {
    done: 'Das Transkript von {{title}} ist fertig.',
    failed: '{{title}} konnte nicht transkribiert werden.',
  },
  empty: {
    title: 'Noch keine Notizen',
    message: 'Nimm einen Gedanken oder ein Meeting auf und lies es kurz darauf.',
  },
  notLoaded: {
    title: 'Deine Notizen sind noch nicht geladen',
    message: 'Sie erscheinen, sobald Sayline eine Verbindung hat. Aufnehmen kannst du schon jetzt.',
  },
  unreachable: {
    title: 'Sayline ist nicht erreichbar.',
    message: 'Deine Notizen sind auf diesem Gerät sicher.',
  },
  search: {
    label: 'Notizen durchsuchen',
    noteCount_one: '{{count, number}} Notiz',
    noteCount_other: '{{count, number}} Notizen',
    partialNoteCount: '{{count, number}}+ Notizen',
    matchCount_one: '{{count, number}} Treffer',
    matchCount_other: '{{count, number}} Treffer',
    emptyTitle: 'Keine passenden Notizen',
    emptyQuery: '„{{query}}“ kommt in keinem Titel, Transkript und keiner Übersetzung vor.',
    emptyQueryWithTags: 'Keine Notiz mit den gewählten Tags enthält „{{query}}“.',
    emptyTags_one: 'Keine Notiz hat diesen Tag.',
    emptyTags_other: 'Keine Notiz hat alle diese Tags.',
    searchAll: 'Alle Notizen durchsuchen',
    showAll: 'Alle Notizen zeigen',
  },
  tags: {
    all: 'Alle',
    edit: 'Tags bearbeiten',
    editDescription: 'Änderungen gelten für jede Notiz mit dem Tag.',
    renameLabel: '{{name}} umbenennen',
    deleteLabel: '{{name}} löschen',
    renameTitle: 'Tag umbenennen',
    renameDescription: 'Mit dem Namen eines anderen Tags werden beide zusammengeführt.',
    name: 'Name des Tags',
    deleteTitle: 'Den Tag „{{name}}“ löschen?',
    deleteUnused: 'Keine Notiz hat diesen Tag.',
    deleteMessage_one: 'Er wird von {{count, number}} Notiz entfernt. Die Notiz bleibt erhalten.',
    deleteMessage_other:
      'Er wird von {{count, number}} Notizen entfernt. Die Notizen bleiben erhalten.',
    deleteConfirm: 'Tag löschen',
    deleted: 'Tag gelöscht',
  },
  menu: {
    rename: 'Umbenennen',
    tags: 'Tags',
    retry: 'Transkription wiederholen',
  },
  deletion: {
    title: 'Diese Notiz löschen?',
    message:
      '„{{title}}“ wird auf all deinen Geräten gelöscht, samt Audio, Transkript, Übersetzungen, KI-Antworten und öffentlichem Link.',
    confirm: 'Notiz löschen',
    deleted: 'Notiz gelöscht',
    tooLate: 'Das lässt sich nicht mehr rückgängig machen.',
  },
  refused: {
    title: 'Eine Änderung wurde nicht gespeichert.',
    titleForNote: 'Eine Änderung an „{{title}}“ wurde nicht gespeichert.',
  },
};
