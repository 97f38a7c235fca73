import type { importMessages as englishMessages } from '../en/import';

export const importMessages: typeof englishMessages = {
  title: 'Audio importieren',
  defaultTitle: 'Importiertes Audio',
  copying: 'Datei wird kopiert …',
  language: 'Gesprochene Sprache',
  languageHint:
    'Die automatische Erkennung passt meistens. Wähle die Sprache bei kurzen oder verrauschten Aufnahmen.',
  submit: 'Transkribieren',
  offline: 'Die Datei wird jetzt gespeichert und transkribiert, sobald du wieder online bist.',
  chooseAnother: 'Andere Datei wählen',
  nextFile: 'Datei überspringen',
  pickerFailed: 'Deine Dateien konnten nicht geöffnet werden. Bitte versuche es noch einmal.',
  refusal: {
    too_large: {
      title: 'Diese Datei ist zu groß',
      message:
        '„{{name}}“ ist größer als 500 MB. Teile sie auf oder speichere sie als M4A oder MP3.',
    },
    empty: {
      title: 'Diese Datei ist leer',
      message:
        '„{{name}}“ enthält kein Audio. Falls sie noch lädt, versuche es danach noch einmal.',
    },
    unsupported: {
      title: 'Dieser Dateityp wird nicht unterstützt',
      message:
        'Sayline kann „{{name}}“ nicht als Audio lesen. Verwende M4A, MP3, WAV, AAC oder OGG.',
    },
    disk_full: {
      title: 'Dein Handy ist voll',
      message:
        'Für eine Kopie von „{{name}}“ fehlt der Platz. Schaffe Platz und versuche es noch einmal.',
    },
    unreadable: {
      title: 'Die Datei konnte nicht kopiert werden',
      message:
        '„{{name}}“ ist unverändert. Liegt sie in der Cloud, lade sie herunter und versuche es noch einmal.',
    },
  },
};
