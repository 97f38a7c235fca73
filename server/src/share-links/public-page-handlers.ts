import { getTranscriptLanguage } from '@sayline/contracts';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { sendNoteAudio } from '../audio/send-audio';
import type { Queryable } from '../database/database';
import { notes, type NoteRow } from '../database/schema/notes';
import { shareLinks } from '../database/schema/share-links';
import { ApiError } from '../http/api-error';
import type { RouteHandlers } from '../http/route-handler';
import { listSegments } from '../notes/segments';
import { isLinkId } from './link-id';
import { PAGE_ASSETS } from './page/assets';
import { negotiateLocale } from './page/messages';
import { renderTranscriptPage, renderUnavailablePage } from './page/render-page';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "media-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const PRIVACY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

interface SharedNote {
  note: NoteRow;
  includeAudio: boolean;
}

async function findSharedNote(
  database: Queryable,
  linkId: string,
): Promise<SharedNote | undefined> {
  if (!isLinkId(linkId)) {
    return undefined;
  }
  const [sharedNote] = await database
    .select({ note: notes, includeAudio: shareLinks.includeAudio })
    .from(shareLinks)
    .innerJoin(notes, eq(notes.id, shareLinks.noteId))
    .where(eq(shareLinks.id, linkId));
  return sharedNote;
}

/** False until the playable copy exists, so that a running recording is never served. */
function hasPublicAudio({ note, includeAudio }: SharedNote): boolean {
  return includeAudio && note.remoteAudioKey !== null;
}

function sendHtml(reply: FastifyReply, html: string): FastifyReply {
  return reply.headers(PRIVACY_HEADERS).type('text/html; charset=utf-8').send(html);
}

export const publicPageHandlers: RouteHandlers<
  'getPublicPage' | 'getPublicAudio' | 'getPublicAsset'
> = {
  async getPublicPage({ database }, { params: { linkId }, request, reply }) {
    const locale = negotiateLocale(request.headers['accept-language']);
    const sharedNote = await findSharedNote(database, linkId);
    if (!sharedNote) {
      return sendHtml(reply.code(404), renderUnavailablePage(locale));
    }
    const { note } = sharedNote;
    const publicNote = {
      title: note.title,
      createdAt: note.createdAt,
      durationMs: note.durationMs,
      language: getTranscriptLanguage(note),
      isComplete: note.status === 'done',
      segments: await listSegments(database, note.id),
      audio: hasPublicAudio(sharedNote) ? { url: `${linkId}/audio`, peaks: note.peaks } : null,
    };
    return sendHtml(reply, renderTranscriptPage(publicNote, locale));
  },

  async getPublicAudio(context, { params: { linkId }, reply }) {
    reply.headers(PRIVACY_HEADERS);
    const sharedNote = await findSharedNote(context.database, linkId);
    if (!sharedNote || !hasPublicAudio(sharedNote)) {
      throw new ApiError('not_found', 'This link is no longer available');
    }
    return sendNoteAudio(context, sharedNote.note, reply);
  },

  async getPublicAsset(_context, { params: { fileName }, reply }) {
    const asset = PAGE_ASSETS.get(fileName);
    if (!asset) {
      throw new ApiError('not_found', 'No asset has this fileName');
    }
    return reply
      .type(asset.contentType)
      .header('cache-control', asset.cacheControl)
      .send(asset.content);
  },
};
