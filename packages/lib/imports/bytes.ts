/** Reads a part of one file; gives fewer bytes where it ends sooner. */
export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

/** A character for each byte, to look for the ASCII names inside binary formats. */
export function asLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

export function viewOf({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}
