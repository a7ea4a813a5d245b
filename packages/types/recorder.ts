export type Recorder = object;
