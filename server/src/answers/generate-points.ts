import { normalizeText } from '@sayline/contracts';
import {
  type AnswerTask,
  type IndexedText,
  LanguageModelError,
  type ListReply,
  type ModelPoint,
  type PointsRequest,
} from '../inference/language-model';
import { groupLines, splitInHalves, splitLine } from '../inference/line-batches';
import {
  catchRecoverable,
  mapBatches,
  MAX_SINGLE_LINE_ATTEMPTS,
  type ModelSession,
} from '../inference/model-session';
import { getPointsLineBudget } from '../inference/token-budget';

export interface CitedPoint {
  text: string;
  /** Existing segments, in ascending order; never empty. */
  segmentIndexes: number[];
}

function sortUnique(indexes: number[]): number[] {
  return [...new Set(indexes)].sort((first, second) => first - second);
}

/**
 * Drops each index that is not one of `lines`, and each point that is left without support.
 * Returns undefined for a reply that is incomplete or cites only lines that do not exist.
 */
function validatePoints(
  reply: ListReply<ModelPoint>,
  lines: IndexedText[],
): ModelPoint[] | undefined {
  const lineIndexes = new Set(lines.map(line => line.index));
  const points = reply.items
    .map(point => ({
      text: normalizeText(point.text),
      indexes: sortUnique(point.indexes.filter(index => lineIndexes.has(index))),
    }))
    .filter(point => point.text !== '' && point.indexes.length > 0);
  const isUnsupported = points.length === 0 && reply.items.some(point => point.indexes.length > 0);
  return reply.isCutOff || isUnsupported ? undefined : points;
}

/** Returns one list of points per request that was needed: an unusable reply halves the request. */
async function requestPoints(
  session: ModelSession,
  request: PointsRequest,
  attempt = 1,
): Promise<ModelPoint[][]> {
  const reply = await catchRecoverable(session.model.createPoints(request, session.signal));
  const points = reply && validatePoints(reply, request.lines);
  // A merge may find that no fact answers a question, but it must not empty a preset's answer.
  if (points?.length === 0 && request.stage === 'merge' && request.kind !== 'question') {
    return [request.lines.map(({ index, text }) => ({ text, indexes: [index] }))];
  }
  if (points) {
    return [points];
  }
  if (request.lines.length > 1) {
    const [firstHalf, secondHalf] = splitInHalves(request.lines);
    return [
      ...(await requestPoints(session, { ...request, lines: firstHalf })),
      ...(await requestPoints(session, { ...request, lines: secondHalf })),
    ];
  }
  if (attempt < MAX_SINGLE_LINE_ATTEMPTS) {
    return requestPoints(session, request, attempt + 1);
  }
  throw new LanguageModelError('invalid_reply', `No usable points after ${attempt} attempts`);
}

/** Sends `lines` in parallel batches, and returns the lists of points that are not empty. */
async function runRound(session: ModelSession, request: PointsRequest): Promise<ModelPoint[][]> {
  const budget = getPointsLineBudget(session.model.contextTokens, request.question);
  const batches = groupLines(
    request.lines.flatMap(line => splitLine(line, budget)),
    budget,
  );
  const results = await mapBatches(session, batches, lines =>
    requestPoints(session, { ...request, lines }),
  );
  return results.flat().filter(points => points.length > 0);
}

/**
 * Answers `task` from all of `segments`. The first round extracts points from each part of the
 * transcript. Further rounds merge them until one list is left, or until a round no longer reduces
 * the number of lists: more distinct points than fit in one request are all kept.
 */
export async function generatePoints(
  session: ModelSession,
  task: AnswerTask,
  segments: IndexedText[],
): Promise<CitedPoint[]> {
  let lists = await runRound(session, { ...task, stage: 'extract', lines: segments });
  let points = lists.flat().map(({ text, indexes }) => ({ text, segmentIndexes: indexes }));
  let previousListCount = Infinity;

  while (lists.length > 1 && lists.length < previousListCount) {
    const sourcePoints = points;
    const lines = sourcePoints.map(({ text }, index) => ({ index, text }));
    previousListCount = lists.length;
    lists = await runRound(session, { ...task, stage: 'merge', lines });
    points = lists.flat().map(({ text, indexes }) => ({
      text,
      segmentIndexes: sortUnique(
        indexes.flatMap(index => sourcePoints[index]?.segmentIndexes ?? []),
      ),
    }));
  }
  return points;
}
