interface AudioFormat {
  extension: string;
  mimeType: string;
}

export interface MicrophoneReading {
  /** What the device is really doing, which the system can change without being asked. */
  isCapturing: boolean;
  /** Leaves pauses out. */
  elapsedMs: number;
  /** Average loudness, where 0 is full scale. */
  decibels: number;
}

/** Why a take ended by itself. "stopped" is the system's doing, as from Android's notification. */
export type TakeEnd = "maxBytes" | "stopped" | Error;

export interface TakeRequest {
  /** Binds on Android, where no timer runs, and so no reading comes, while the screen is off. */
  maxBytes: number;
  readEveryMs: number;
  /** Called during pauses too. */
  onReading(reading: MicrophoneReading): void;
  onEnd(end: TakeEnd): void;
}

/** The open microphone and the one file that it writes. */
export interface Take {
  path: string;
  /** Whether it goes on while the app is out of sight. */
  worksInBackground: boolean;
  /** Starts or resumes. No audio is written before the first call. */
  record(): Promise<void>;
  pause(): void;
  /** Writes what is left and frees the microphone, also after `onEnd`. Nothing is reported afterwards. */
  stop(): Promise<void>;
}

export interface Recorder {
  /** Where takes are written, in the file store. Nothing else lives there. */
  folder: string;
  /** A take's format, which can be played wherever it is cut off. */
  raw: AudioFormat & { bytesPerSecond: number };
  /** The format that knows its length and can seek. */
  packaged: AudioFormat;
  /** Asks the owner nothing. */
  isAllowed(): Promise<boolean>;
  /** Asks for the microphone. Null when it is denied. */
  prepare(request: TakeRequest): Promise<Take | null>;
  /** Copies raw audio into a new packaged file beside it, and gives its length in milliseconds. */
  repackage(from: string, to: string): Promise<number>;
}
