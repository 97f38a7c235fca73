import type { Bookmark } from '@sayline/contracts';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../components/use-error-toast';
import { useServices } from '../../../services/ServicesProvider';
import { useActions } from '../../../session/use-session';

interface BookmarkActions {
  addBookmark(positionMs: number): Promise<void>;
  removeBookmarks(bookmarks: readonly Bookmark[]): Promise<void>;
}

/** Each action reports its result in a toast. */
export function useBookmarkActions(noteId: string): BookmarkActions {
  const { t } = useTranslation('note');
  const actions = useActions();
  const { haptics } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function reportResult(change: Promise<unknown>, message: string): Promise<void> {
    try {
      await change;
      haptics.trigger('selection');
      showToast({ message });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    addBookmark: positionMs =>
      reportResult(actions.addBookmark(noteId, positionMs), t('bookmarks.added')),
    removeBookmarks: bookmarks =>
      reportResult(
        Promise.all(bookmarks.map(({ id }) => actions.deleteBookmark(noteId, id))),
        t('bookmarks.removed'),
      ),
  };
}
