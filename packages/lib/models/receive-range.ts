import type { ByteRange, LocalModel, Models, RangeResponse } from "@/packages/types/models";

import { Refusal } from "../errors";
import { pause } from "./waiting";

// Bytes arrive a few thousand at a time. They are stored a beat's worth at once.
const BEAT_MS = 250;
const OTHER_FILE = "The server’s file is not the expected one.";

interface RangeRequest {
  model: LocalModel;
  range: ByteRange;
  stallMs: number;
  signal: AbortSignal;
  store(bytes: Uint8Array): Promise<void>;
}

/** How many bytes the body may hold. Throws unless they belong at the end of our file. */
function checkedLength(response: RangeResponse, { model, range }: RangeRequest): number {
  const { status, contentRange } = response;
  if (status >= 500 || status === 408 || status === 429) throw new Error("The server is busy.");
  if (status === 416) throw new Refusal(OTHER_FILE);
  if (status === 200) {
    throw new Refusal("The server didn’t send the part that was asked for. Try another network.");
  }
  if (status !== 206) throw new Refusal(`The server refused the download (error ${status}).`);

  const stated = /^bytes (\d+)-(\d+)\/(\d+)$/i.exec(contentRange ?? "") ?? [];
  const [, first, last, size] = Array.from(stated, Number);
  if (first !== range.first || last > range.last || size !== model.sizeBytes) {
    throw new Refusal(OTHER_FILE);
  }
  return last - first + 1;
}

function joined(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/**
 * Stores as much of a range as arrives. A connection that breaks or stalls is no error here;
 * a wrong answer, or a failure to store, is.
 */
export async function receiveRange(models: Models, request: RangeRequest): Promise<void> {
  const { model, range, stallMs, signal, store } = request;
  const connection = new AbortController();
  const hangUp = () => connection.abort();
  const arrived: Uint8Array[] = [];
  let failure: unknown;

  async function listen(): Promise<void> {
    const response = await models.fetchRange(model.url, range, connection.signal);
    let bytesLeft = checkedLength(response, request);
    for (let part = await response.read(); part; part = await response.read()) {
      bytesLeft -= part.length;
      if (bytesLeft < 0) throw new Refusal(OTHER_FILE);
      arrived.push(part);
    }
  }

  signal.addEventListener("abort", hangUp);
  void listen()
    .catch((error: unknown) => (failure = error))
    .then(hangUp);
  try {
    let quietMs = 0;
    while (arrived.length > 0 || (!connection.signal.aborted && quietMs < stallMs)) {
      await pause(BEAT_MS, connection.signal);
      quietMs = arrived.length > 0 ? 0 : quietMs + BEAT_MS;
      if (arrived.length > 0) await store(joined(arrived.splice(0)));
    }
  } finally {
    signal.removeEventListener("abort", hangUp);
    hangUp();
  }
  if (failure instanceof Refusal) throw failure;
}
