import { AUTO_LANGUAGE, routes, type User } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import { addPendingChange } from '../pending-changes';
import { notes, refusedChanges } from '../schema';
import { getPreferences, savePreferences } from '../tables/preferences';
import { isAudioRemovable, removeLocalAudio } from '../tables/uploads';
import type { Preferences } from '../types';
import type { ActionContext } from './action-context';

const RECENT_LANGUAGE_COUNT = 5;

type SettingsEdit = Partial<Pick<User, 'defaultLanguage' | 'defaultMode' | 'vocabulary'>>;

export interface SettingsActions {
  updateSettings(edit: SettingsEdit): Promise<void>;
  updatePreferences(edit: Partial<Omit<Preferences, 'recentLanguages'>>): Promise<void>;
  addRecentLanguage(code: string): Promise<void>;
  dismissRefusedChange(id: number): Promise<void>;
  /** Removes the local audio that the server can serve again. */
  removeUploadedAudio(): Promise<void>;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { database, getEditedAt } = context;
  return {
    updateSettings: edit =>
      database.write(tx =>
        addPendingChange(tx, {
          type: 'updateSettings',
          body: routes.updateSettings.body.parse({ ...edit, editedAt: getEditedAt() }),
        }),
      ),

    updatePreferences: edit => database.write(tx => savePreferences(tx, edit)),

    addRecentLanguage: code =>
      database.write(async tx => {
        const { recentLanguages } = await getPreferences(tx.db);
        const codes = [...new Set([code, ...recentLanguages])];
        await savePreferences(tx, {
          recentLanguages: codes
            .filter(recentCode => recentCode !== AUTO_LANGUAGE)
            .slice(0, RECENT_LANGUAGE_COUNT),
        });
      }),

    dismissRefusedChange: id =>
      database.write(async tx => {
        await tx.db.delete(refusedChanges).where(eq(refusedChanges.id, id));
        tx.publish('refused_changes');
      }),

    removeUploadedAudio: async () => {
      const rows = await database.read(db =>
        db.select({ id: notes.id }).from(notes).where(isAudioRemovable),
      );
      for (const { id } of rows) {
        await database.write(tx => removeLocalAudio(tx, context, id));
      }
    },
  };
}
