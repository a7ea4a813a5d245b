import type { RequestListener, ServerResponse } from "node:http";

interface Exchange {
  response: ServerResponse;
  /** Sends the right headers and the file up to the given offset, and leaves the response open. */
  sendUpTo(offset: number): void;
}

export interface ModelHost {
  listener: RequestListener;
  /** The Range header of each request so far. */
  ranges: string[];
  /** Each of these answers one request, in order. With none left, the host answers properly. */
  mishaps: ((exchange: Exchange) => unknown)[];
}

/** Serves one file in ranges, as a model's host does. */
export function createModelHost(file: Uint8Array): ModelHost {
  const host: ModelHost = {
    ranges: [],
    mishaps: [],
    listener({ headers: { range = "" } }, response) {
      host.ranges.push(range);
      const [first, last] = range.replace("bytes=", "").split("-").map(Number);
      function sendUpTo(offset: number): void {
        response.writeHead(206, {
          "Content-Type": "application/octet-stream",
          "Content-Range": `bytes ${first}-${last}/${file.length}`,
          "Content-Length": last - first + 1,
        });
        response.write(file.subarray(first, offset));
      }

      const mishap = host.mishaps.shift();
      if (mishap) return void mishap({ response, sendUpTo });
      sendUpTo(last + 1);
      response.end();
    },
  };
  return host;
}
