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
  /** Removes the copy that a picker made of this file, and never the owner's own. */
  release(picked: PickedFile): Promise<void>;
}

/** In pixels, upright. */
export interface PictureSize {
  width: number;
  height: number;
}

export interface Media {
  picker: Picker;
  /** Stores a small JPEG at `path` and gives the full picture's size. Rejects what it cannot decode. */
  saveThumbnail(uri: string, of: "photo" | "video", path: string): Promise<PictureSize>;
  /** Milliseconds of audio or video; null where the file does not say. Rejects what cannot play. */
  durationOf(uri: string): Promise<number | null>;
}
