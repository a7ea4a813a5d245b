export interface CatalogEntry {
  id: string;
  name: string;
  summary: string;
  languages: string;
  quantization: string;
  sizeBytes: number;
  sha256: string;
  url: string;
  /** Why this device cannot run the model, if it cannot. */
  unsupported?: string;
}

type ModelState = "available" | "downloading" | "ready" | "failed";

export interface LocalModel extends CatalogEntry {
  state: ModelState;
  receivedBytes: number;
  /** Where the file is or will be, relative to the document directory. */
  localPath: string;
  isActive: boolean;
  error: string | null;
}

/** Kept apart, so that the owner's text is never in the place of an instruction. */
export interface Prompt {
  instruction: string;
  material: string;
}

export interface LanguageModel {
  countTokens(text: string, modelPath: string): Promise<number>;
  /** Rejects with an `UnusableAnswer` unless the model came to its own end. */
  generate(prompt: Prompt, modelPath: string, signal: AbortSignal): Promise<string>;
}

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  first: number;
  last: number;
}

export interface RangeResponse {
  status: number;
  contentRange: string | null;
  /** The next bytes of the body, or undefined at its end. */
  read(): Promise<Uint8Array | undefined>;
}

export interface Models {
  catalog: CatalogEntry[];
  languageModel: LanguageModel;
  /** One GET, following redirects. The signal stops the body too. */
  fetchRange(url: string, range: ByteRange, signal: AbortSignal): Promise<RangeResponse>;
  /** A stored file's hash in lower-case hex, taken without reading it into memory. */
  sha256(path: string): Promise<string>;
  /** Reports soon after the call and at each change, until the returned function is called. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}
