import { Refusal } from "./errors";

/** Keeps Delete all data apart from work that writes a file and then its row. */
export interface ErasureGate {
  /** Throws while all data is being deleted. */
  refuseIfErasing(): void;
  /** Delete all data waits for this work, which should check the gate between its steps. */
  holdFor<Result>(work: Promise<Result>): Promise<Result>;
  /** Closes the gate, and erases once all that was held has ended. */
  closeFor(erase: () => Promise<void>): Promise<void>;
}

export function createErasureGate(): ErasureGate {
  const held = new Set<Promise<unknown>>();
  let erasing: Promise<void> | undefined;
  return {
    refuseIfErasing() {
      if (erasing) throw new Refusal("All data is being deleted.");
    },
    holdFor(work) {
      held.add(work);
      return work.finally(() => held.delete(work));
    },
    closeFor: (erase) =>
      (erasing ??= Promise.allSettled([...held])
        .then(erase)
        .finally(() => (erasing = undefined))),
  };
}
