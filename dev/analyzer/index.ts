import { wrap } from "comlink";

import type { Analyzer } from "@/packages/types/analyzer";

/** Android's analyzer, in a worker that starts with the first text. */
export function createBrowserAnalyzer(): Analyzer {
  let remote: Analyzer | undefined;
  return {
    tag(text, hints) {
      remote ??= wrap<Analyzer>(new Worker(new URL("./analyzer-worker", window.location.href)));
      return remote.tag(text, hints);
    },
  };
}
