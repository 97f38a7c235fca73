import { getAdtsDurationMs, scanAdtsFrames, type AdtsFrame } from '@sayline/contracts';
import type { FileStore } from '../../services/file-store';

const READ_BYTE_COUNT = 256 * 1024;

/** A file that the native recorder writes between one start and one stop. */
interface Part {
  path: string;
  /** The offset in the note's audio of the part's first byte. The part is named after it. */
  byteOffset: number;
}

function takeFrames(frames: AdtsFrame[], maxDurationMs: number): AdtsFrame[] {
  let durationMs = 0;
  return frames.filter(frame => {
    durationMs += getAdtsDurationMs([frame]);
    return durationMs <= maxDurationMs;
  });
}

/**
 * A note's append-only ADTS audio, assembled from the native recorder's files.
 *
 * Byte `i` of a part is byte `part.byteOffset + i` of the audio, and parts stay on disk until the
 * recording ends. So the file lengths alone show what remains to be appended, and repeating an
 * append after a crash at any point gives the same audio.
 */
export class RecordingFile {
  /** The length of the audio's whole frames. After a failed append the file itself is longer. */
  byteCount = 0;
  durationMs = 0;
  private currentPart: Part | null = null;
  private readonly partsDirectory: string;

  constructor(
    private readonly fileStore: FileStore,
    private readonly audioPath: string,
  ) {
    this.partsDirectory = `${audioPath}.parts`;
  }

  get durationSec(): number {
    return Math.round(this.durationMs / 1000);
  }

  /** Returns the path to record into. The previous part must have been appended completely. */
  async beginPart(): Promise<string> {
    const path = `${this.partsDirectory}/${this.byteCount}.aac`;
    await this.fileStore.createDirectory(this.partsDirectory);
    // A previous part without a whole frame has the same name.
    await this.fileStore.remove(path);
    this.currentPart = { path, byteOffset: this.byteCount };
    return path;
  }

  /** Appends the current part's new whole frames, up to a total duration of `maxDurationMs`. */
  async appendNewFrames(maxDurationMs: number = Infinity): Promise<{ hasInvalidHeader: boolean }> {
    const part = this.currentPart;
    while (part && (await this.fileStore.getByteCount(part.path)) !== null) {
      const readOffset = this.byteCount - part.byteOffset;
      const bytes = await this.fileStore.readRange(part.path, readOffset, READ_BYTE_COUNT);
      const scan = scanAdtsFrames(bytes);
      const frames = takeFrames(scan.frames, maxDurationMs - this.durationMs);
      await this.appendFrames(bytes, frames);
      if (frames.length === 0 || bytes.length < READ_BYTE_COUNT) {
        return { hasInvalidHeader: scan.hasInvalidHeader };
      }
    }
    return { hasInvalidHeader: false };
  }

  /** Measures the audio of an earlier process, and appends what its parts hold beyond that. */
  async recover(): Promise<void> {
    // The audio is a part of itself at offset 0: all of its frames are counted, none is written.
    this.currentPart = { path: this.audioPath, byteOffset: 0 };
    await this.appendNewFrames();

    const parts = await this.listParts();
    for (const [index, { path, byteOffset }] of parts.entries()) {
      const endOffset = parts[index + 1]?.byteOffset ?? Infinity;
      if (this.byteCount < endOffset) {
        // A power loss can drop the end of the earlier audio, which moves this part forward.
        this.currentPart = { path, byteOffset: Math.min(byteOffset, this.byteCount) };
        await this.appendNewFrames();
      }
    }
  }

  /** Call only after the last part has been appended completely. */
  async removeParts(): Promise<void> {
    this.currentPart = null;
    await this.fileStore.remove(this.partsDirectory);
  }

  private async appendFrames(bytes: Uint8Array, frames: AdtsFrame[]): Promise<void> {
    const frameByteCount = frames.reduce((sum, frame) => sum + frame.frameByteCount, 0);
    const fileByteCount = (await this.fileStore.getByteCount(this.audioPath)) ?? 0;
    const missingBytes = bytes.subarray(fileByteCount - this.byteCount, frameByteCount);
    if (missingBytes.length > 0) {
      await this.fileStore.append(this.audioPath, missingBytes);
    }
    this.byteCount += frameByteCount;
    this.durationMs += getAdtsDurationMs(frames);
  }

  private async listParts(): Promise<Part[]> {
    const files = await this.fileStore.listFiles(this.partsDirectory);
    return files
      .map(({ name }) => ({
        path: `${this.partsDirectory}/${name}`,
        byteOffset: parseInt(name, 10),
      }))
      .sort((left, right) => left.byteOffset - right.byteOffset);
  }
}
