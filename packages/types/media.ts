import type { ComponentType } from "react";

/** A file elsewhere on the device. A picker may know nothing but its address, or be wrong. */
export interface PickedFile {
  uri: string;
  name?: string | null;
  mimeType?: string | null;
  sizeBytes?: number | null;
}

/** Each way of picking gives an empty list when the owner backs out. */
export interface Picker {
  /** Asks the owner where the system still allows that. */
  mayUseCamera(): Promise<boolean>;
  fromCamera(): Promise<PickedFile[]>;
  fromLibrary(): Promise<PickedFile[]>;
  fromFiles(options: { multiple: boolean; mimeTypes?: string[] }): Promise<PickedFile[]>;
  /** What was picked while Android, short of memory, had ended the app behind the camera. */
  fromInterruption(): Promise<PickedFile[]>;
  /** Removes the copy that a picker made of this file, and never the owner's own. */
  release(picked: PickedFile): Promise<void>;
}

/** In pixels, upright. */
export interface PictureSize {
  width: number;
  height: number;
}

/** A word, or a whole line where the engine knows no less. */
export interface ReadPiece {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface Levelling {
  /** A clockwise turn, on a white ground that grows to hold the photo. */
  degrees: number;
  /**
   * Undoes a view from the side. After the turn each point is scaled about the middle by
   * `(1 - |taper|) / (1 + taper * x)`, where x counts halves of the photo's shorter side.
   */
  taper: number;
}

/** How an engine is to see a photo, once its EXIF orientation is applied. */
export interface PhotoView extends Levelling {
  /** A larger photo is scaled down to this area. */
  maxPixels: number;
  /** Tells ink from paper region by region, where the engine has that choice. */
  unevenLight: boolean;
}

/** The part of text recognition that differs by platform. */
export interface TextEngine {
  /** The confidence from which this engine is seldom wrong. */
  sureFrom: number;
  /** The square in the middle of the photo, as `side` rows of `side` grey levels. */
  sketch(uri: string, side: number): Promise<Uint8Array>;
  /** Lines in reading order; an empty one ends a paragraph. */
  read(uri: string, view: PhotoView): Promise<ReadPiece[][]>;
}

export interface TextRecognizer {
  recognize(uri: string): Promise<{ lang: string; text: string }>;
}

export type PdfReading = { text: string } | { obstacle: "locked" | "damaged" };

export interface PdfViewProps {
  /** Never that of a locked PDF, which would end the app on Android. */
  uri: string;
  /** For a cover: nothing scrolls. */
  firstPageOnly?: boolean;
  onError(): void;
}

export interface Media {
  picker: Picker;
  /** Stores a small JPEG at `path` and gives the full picture's size. Rejects what it cannot decode. */
  saveThumbnail(uri: string, of: "photo" | "video", path: string): Promise<PictureSize>;
  /** Milliseconds of audio or video; null where the device cannot tell. Rejects what cannot play. */
  durationOf(uri: string): Promise<number | null>;
  textEngine: TextEngine;
  /** The text layer, with its lines as they are printed. */
  readPdf(uri: string): Promise<PdfReading>;
  /** Fills its parent with the pages. */
  PdfView: ComponentType<PdfViewProps>;
}
