import type { noteMessages as englishMessages } from '../en/note';

export const noteMessages: typeof englishMessages = {
  tabs: {
    label: 'Ansichten dieser Notiz',
    text: 'Text',
    timestamps: 'Zeiten',
    ai: 'KI',
    translations: 'Übersetzung',
  },
  header: {
    editTitle: '{{title}}, Titel bearbeiten',
    showDetails: '{{title}}, Details anzeigen',
    readOnly: 'Geteilt von {{name}} · Nur lesen',
    inTeam: 'Mit deinem Team geteilt',
    hasLink: 'Hat einen öffentlichen Link',
  },
  rename: { title: 'Notiz umbenennen', label: 'Titel' },
  missing: {
    title: 'Diese Notiz ist nicht mehr verfügbar',
    message: 'Sie wurde gelöscht oder wird nicht mehr mit dir geteilt.',
    back: 'Zurück zur Übersicht',
  },
  tags: {
    title: 'Tags',
    short: 'Tag',
    add: 'Tag hinzufügen',
    edit: '{{names}}, Tags bearbeiten',
    name: 'Name des Tags',
    placeholder: 'Tag suchen oder erstellen',
    create: '„{{name}}“ erstellen',
    empty: 'Mit Tags ordnest du Notizen nach Kurs, Projekt oder Person.',
  },
  find: {
    label: 'In Notiz suchen',
    position: '{{position, number}} von {{total, number}}',
    noMatches: 'Keine Treffer',
    previous: 'Vorheriger Treffer',
    next: 'Nächster Treffer',
  },
  menu: {
    label: 'Weitere Aktionen',
    export: 'Exportieren',
    shareLink: 'Link teilen',
    copyText: 'Transkript kopieren',
    retranscribe: 'Neu transkribieren',
    needsConnection: 'Verfügbar, sobald du online bist',
    needsUpload: 'Verfügbar, sobald die Notiz hochgeladen ist',
  },
  team: {
    moveIn: 'Ins Team verschieben',
    moveOut: 'Aus dem Team nehmen',
    needsPlan: 'Im Teams-Tarif enthalten',
    movedIn: 'Dein Team sieht diese Notiz jetzt',
    movedOut: 'Dein Team sieht diese Notiz nicht mehr',
  },
  retranscribe: {
    description: 'Welche Sprache wird in dieser Aufnahme gesprochen?',
    confirmTitle: 'Neu auf {{language}} transkribieren?',
    warning: 'Das neue Transkript ersetzt dieses, samt deinen Korrekturen und Übersetzungen.',
    free: 'Die erste Wiederholung kostet dich keine Minuten.',
    charged_one: 'Das verbraucht etwa {{count, number}} Minute deines Tarifs.',
    charged_other: 'Das verbraucht etwa {{count, number}} Minuten deines Tarifs.',
  },
  finishRecording: {
    action: 'Vorhandenes Audio verwenden',
    title: 'Ohne das andere Handy abschließen?',
    message:
      'Wähle das, wenn das Handy verloren oder kaputt ist. Das bisher angekommene Audio wird zu dieser Notiz. Meldet sich das Handy mit mehr zurück, wird seine ganze Aufnahme als neue Notiz gespeichert.',
    confirm: 'Notiz abschließen',
  },
  transcript: {
    follow: 'Wiedergabe folgen',
    playHint: 'Spielt ab hier ab',
    more: 'Mehr',
    lineActions: 'Mehr Aktionen für diese Zeile',
  },
  correction: {
    action: 'Korrigieren',
    title: 'Text korrigieren',
    label: 'Text bei {{time}}',
    saved: 'Korrektur gespeichert',
  },
  bookmarks: {
    title: 'Lesezeichen',
    add: 'Lesezeichen setzen',
    remove: 'Lesezeichen entfernen',
    removeAt: 'Lesezeichen bei {{time}} entfernen',
    playAt: 'Abspielen ab Lesezeichen bei {{time}}',
    marked: '(mit Lesezeichen)',
    added: 'Lesezeichen gesetzt',
    removed: 'Lesezeichen entfernt',
  },
  player: {
    label: 'Player',
    play: 'Abspielen',
    pause: 'Pause',
    skip: { back: '{{seconds}} Sekunden zurück', forward: '{{seconds}} Sekunden vor' },
    speed: 'Wiedergabetempo, {{speed}}',
    position: 'Wiedergabeposition',
    positionValue: '{{position}} von {{duration}}',
    expand: 'Alle Player-Tasten anzeigen',
    collapse: 'Weniger Player-Tasten anzeigen',
    downloading: 'Audio wird geladen',
    failures: {
      recording_active: 'Beende zuerst deine Aufnahme und spiele die Notiz dann ab.',
      call_active: 'Du kannst die Notiz abspielen, sobald dein Anruf beendet ist.',
      audio_missing: 'Das Audio ist noch unterwegs. Versuche es gleich noch einmal.',
      conversion_pending:
        'Dieses Handy kann die Datei abspielen, sobald sie hochgeladen und umgewandelt ist.',
      offline: 'Das Audio ist noch nicht auf diesem Handy. Geh online, um es zu laden.',
      download_failed: 'Das Audio konnte nicht geladen werden. Tippe noch einmal auf Abspielen.',
      undecodable: 'Das Audio ließ sich nicht abspielen. Versuche es erneut oder exportiere es.',
    },
  },
  status: {
    recording: {
      title: 'Aufnahme läuft noch',
      message: 'Das ganze Transkript folgt, sobald du stoppst.',
      open: 'Zur Aufnahme',
    },
    offline: {
      title: 'Offline',
      message: 'Deine Aufnahme ist sicher. Es geht von selbst weiter, sobald du online bist.',
    },
    waitingForWifi: {
      title: 'Wartet auf WLAN',
      message:
        'Deine Aufnahme ist auf diesem Handy gespeichert. Mobile Daten erlaubst du in den Einstellungen.',
    },
    unreachable: {
      title: 'Sayline ist nicht erreichbar',
      message: 'Deine Aufnahme ist sicher. Sayline versucht es von selbst weiter.',
    },
    uploading: {
      title: 'Wird hochgeladen',
      message: 'Deine Aufnahme ist auf diesem Handy gespeichert.',
    },
    otherDevice: {
      title: 'Wartet auf das Audio',
      message: 'Das Handy mit dieser Aufnahme hat sie noch nicht ganz hochgeladen.',
    },
    queued: {
      title: 'In der Warteschlange',
      message: 'Die Transkription beginnt gleich. Du musst hier nicht warten.',
    },
    transcribing: {
      title: 'Wird transkribiert',
      message: 'Der Text erscheint, sobald er erkannt ist.',
    },
    held: {
      title: 'Nicht genug Minuten übrig',
      message:
        'Deine Aufnahme ist sicher. Sie wird transkribiert, sobald du den Tarif wechselst oder am {{date}} neue Minuten bekommst.',
      needsUpgrade:
        'Deine Aufnahme ist sicher. Sie ist länger als die {{minutes, number}} Monatsminuten deines Tarifs und wird transkribiert, sobald du den Tarif wechselst.',
    },
    failed: {
      title: 'Transkription fehlgeschlagen',
      recordingIsSafe: 'Deine Aufnahme ist sicher.',
    },
    retranscribing: {
      title: 'Wird neu transkribiert',
      message: 'Dieser Text bleibt, bis das Transkript auf {{language}} fertig ist.',
    },
    retranscriptionFailed: {
      title: 'Neue Transkription fehlgeschlagen',
      message: 'Dein Transkript ist unverändert, und es wurden keine Minuten verbraucht.',
    },
    noSpeech: {
      title: 'Keine Sprache gefunden',
      message:
        'Hör zur Kontrolle in die Aufnahme. Falls doch jemand spricht, versuche es mit der passenden Sprache.',
    },
  },
};
