import type { JobHandler } from "../jobs/handler";

export const rewriteJob: JobHandler = async () => async () => {};
