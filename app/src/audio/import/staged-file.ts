import { MAX_AUDIO_BYTE_COUNT } from '@sayline/contracts';
import { v4 as createUuid } from 'uuid';
import type { ExternalAudioFile } from '../../services/audio-file-source';
import type { FileStore } from '../../services/file-store';
import { hasFreeSpace } from '../free-space';
import { readStatedDurationSec } from './audio-duration';
import { detectAudioFormat, type AudioFormat } from './audio-format';
import { readFileHeader } from './file-header';

export const STAGING_DIRECTORY = 'import-staging';

type ImportRefusal = 'too_large' | 'empty' | 'unsupported' | 'disk_full' | 'unreadable';

/** A validated copy of the chosen file that is not a note yet. */
export interface StagedFile {
  path: string;
  format: AudioFormat;
  byteCount: number;
  /** 0 when the file does not state it. */
  durationSec: number;
}

export type StagingResult =
  { status: 'staged'; file: StagedFile } | { status: 'refused'; refusal: ImportRefusal };

async function copyAndValidate(
  fileStore: FileStore,
  source: ExternalAudioFile,
  path: string,
): Promise<StagedFile | ImportRefusal> {
  const reportedByteCount = source.byteCount ?? 0;
  if (reportedByteCount > MAX_AUDIO_BYTE_COUNT) {
    return 'too_large';
  }
  if (!(await hasFreeSpace(fileStore, reportedByteCount))) {
    return 'disk_full';
  }
  await fileStore.createDirectory(STAGING_DIRECTORY);
  await source.copyTo(path);

  // A provider can omit or misreport the size, so the copy is measured too.
  const byteCount = await fileStore.getByteCount(path);
  if (!byteCount) {
    return 'empty';
  }
  if (byteCount > MAX_AUDIO_BYTE_COUNT) {
    return 'too_large';
  }
  const header = await readFileHeader(fileStore, path);
  const format = detectAudioFormat(header);
  if (!format) {
    return 'unsupported';
  }
  const file = { path, format, byteCount };
  return { ...file, durationSec: await readStatedDurationSec(fileStore, file, header) };
}

/** Copies `source` into the staging directory. A refused file leaves no copy. */
export async function stageFile(
  fileStore: FileStore,
  source: ExternalAudioFile,
): Promise<StagingResult> {
  const path = `${STAGING_DIRECTORY}/${createUuid()}`;
  const result = await copyAndValidate(fileStore, source, path).catch(() => 'unreadable' as const);
  if (typeof result === 'string') {
    await fileStore.remove(path);
    return { status: 'refused', refusal: result };
  }
  return { status: 'staged', file: result };
}
