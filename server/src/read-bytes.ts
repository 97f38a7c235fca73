/** Like `buffer` of node:stream/consumers, which copies the bytes through a Blob and is far slower. */
export async function readBytes(source: AsyncIterable<Uint8Array>): Promise<Buffer<ArrayBuffer>> {
  const pieces: Uint8Array[] = [];
  for await (const piece of source) {
    pieces.push(piece);
  }
  return Buffer.concat(pieces);
}
