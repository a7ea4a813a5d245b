/** The folders of the file store. */
export const FOLDERS = {
  media: "media",
  thumbnails: "thumbnails",
  /** Audio that is still being recorded. */
  recordings: "recordings",
  models: "models",
  /** Passing copies; emptied at every launch. */
  scratch: "scratch",
  /** Copies made for the share sheet; emptied at launch and whenever a memory or version is deleted. */
  shared: "scratch/shared",
} as const;
