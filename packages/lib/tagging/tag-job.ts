import type { JobHandler } from "../jobs/handler";

export const tagJob: JobHandler = async () => async () => {};
