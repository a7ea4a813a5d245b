// The only file that ships and reaches the network. It sends an address from the catalog and a
// range of bytes: no body, no cookie, nothing from the notebook.
import { fetch } from "expo/fetch";

import type { Models } from "@/packages/types/models";

export const fetchRange: Models["fetchRange"] = async (url, { first, last }, signal) => {
  const response = await fetch(url, {
    headers: {
      Range: `bytes=${first}-${last}`,
      // Offsets count the file's own bytes, and a cached redirect would have expired.
      "Accept-Encoding": "identity",
      "Cache-Control": "no-cache, no-store",
    },
    credentials: "omit",
    signal,
  });
  const reader = response.body?.getReader();
  return {
    status: response.status,
    contentRange: response.headers.get("Content-Range"),
    read: async () => (await reader?.read())?.value,
  };
};
