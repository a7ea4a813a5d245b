import type { Media, PickedFile } from "@/packages/types/media";

import type { FakeFiles } from "./files";

export interface FakeMedia extends Media {
  /** Puts a picker's copy outside the notebook, ready for `importFile`. */
  offer(name: string, content: Uint8Array | string, mimeType?: string): PickedFile;
  /** What every picker gives. */
  chosen: PickedFile[];
  /** What every photo and PDF says. */
  printedText: string;
}

export function createFakeMedia(files: FakeFiles): FakeMedia {
  let offers = 0;
  const choose = async () => media.chosen;
  const media: FakeMedia = {
    chosen: [],
    offer(name, content, mimeType) {
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      const uri = `file:///cache/picked-${++offers}`;
      files.outside.set(uri, bytes);
      return { uri, name, mimeType, sizeBytes: bytes.length };
    },
    picker: {
      mayUseCamera: async () => true,
      fromCamera: choose,
      fromLibrary: choose,
      fromFiles: choose,
      fromInterruption: async () => [],
      release: async ({ uri }) =>
        void (uri.startsWith("file:///cache/") && files.outside.delete(uri)),
    },
    async saveThumbnail(_uri, _of, path) {
      await files.append(path, Uint8Array.of(0xff, 0xd8, 0xff));
      return { width: 1200, height: 900 };
    },
    durationOf: async () => 10_000,
    printedText: "Tide table for the north pier",
    textEngine: {
      sureFrom: 0.8,
      sketch: async (_uri, side) => new Uint8Array(side * side),
      read: async () => media.printedText.split("\n").map((text) => [{ text, confidence: 1 }]),
    },
    readPdf: async () => ({ text: media.printedText }),
    PdfView: () => null,
  };
  return media;
}
