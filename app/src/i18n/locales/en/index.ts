import { aiMessages } from './ai';
import { commonMessages } from './common';
import { errorsMessages } from './errors';
import { exportMessages } from './export';
import { importMessages } from './import';
import { noteMessages } from './note';
import { notesMessages } from './notes';
import { plansMessages } from './plans';
import { recorderMessages } from './recorder';
import { settingsMessages } from './settings';
import { shareMessages } from './share';
import { teamMessages } from './team';
import { translationsMessages } from './translations';
import { welcomeMessages } from './welcome';

export const englishResources = {
  ai: aiMessages,
  common: commonMessages,
  errors: errorsMessages,
  export: exportMessages,
  import: importMessages,
  note: noteMessages,
  notes: notesMessages,
  plans: plansMessages,
  recorder: recorderMessages,
  settings: settingsMessages,
  share: shareMessages,
  team: teamMessages,
  translations: translationsMessages,
  welcome: welcomeMessages,
};
