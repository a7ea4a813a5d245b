import type { JobHandler } from "../jobs/handler";

export const transcribeJob: JobHandler = async () => async () => {};
