import { accountHandlers } from './accounts/account-handlers';
import { answerHandlers } from './answers/answer-handlers';
import { getHealth } from './http/health';
import type { RouteHandlers } from './http/route-handler';
import { bookmarkHandlers } from './notes/bookmark-handlers';
import { correctSegment } from './notes/correct-segment';
import { noteHandlers } from './notes/note-handlers';
import { getChanges } from './sync/get-changes';
import { tagHandlers } from './tags/tag-handlers';
import { requestTranslation } from './translations/request-translation';

export const allHandlers: Partial<RouteHandlers> = {
  getHealth,
  getChanges,
  correctSegment,
  requestTranslation,
  ...accountHandlers,
  ...answerHandlers,
  ...bookmarkHandlers,
  ...noteHandlers,
  ...tagHandlers,
};
