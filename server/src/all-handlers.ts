import { accountHandlers } from './accounts/account-handlers';
import { deleteAccount } from './accounts/delete-account';
import { answerHandlers } from './answers/answer-handlers';
import { purchaseHandlers } from './billing/purchase-handlers';
import { getHealth } from './http/health';
import type { RouteHandlers } from './http/route-handler';
import { bookmarkHandlers } from './notes/bookmark-handlers';
import { correctSegment } from './notes/correct-segment';
import { noteHandlers } from './notes/note-handlers';
import { publicPageHandlers } from './share-links/public-page-handlers';
import { shareLinkHandlers } from './share-links/share-link-handlers';
import { getChanges } from './sync/get-changes';
import { tagHandlers } from './tags/tag-handlers';
import { invitationHandlers } from './teams/invitation-handlers';
import { removeMember } from './teams/remove-member';
import { setNoteTeam } from './teams/set-note-team';
import { transcriptionHandlers } from './transcription/transcription-handlers';
import { requestTranslation } from './translations/request-translation';

export const allHandlers: RouteHandlers = {
  getHealth,
  getChanges,
  correctSegment,
  deleteAccount,
  removeMember,
  setNoteTeam,
  requestTranslation,
  ...accountHandlers,
  ...answerHandlers,
  ...bookmarkHandlers,
  ...invitationHandlers,
  ...noteHandlers,
  ...purchaseHandlers,
  ...publicPageHandlers,
  ...shareLinkHandlers,
  ...tagHandlers,
  ...transcriptionHandlers,
};
