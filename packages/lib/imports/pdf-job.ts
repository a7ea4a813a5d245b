import type { JobHandler } from "../jobs/handler";

export const pdfJob: JobHandler = async () => async () => {};
