import type { JobHandler } from "../jobs/handler";

export const ocrJob: JobHandler = async () => async () => {};
