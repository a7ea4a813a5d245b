import { FOLDERS } from "@/packages/constants/folders";
import type { LocalModel } from "@/packages/types/models";

import type { Core } from "../core";
import { Refusal } from "../errors";
import { takeTurns } from "../turns";
import { changeModels, obstacleTo, readShelf } from "./shelf";
import { transferModel, USUAL_PACE, type Pace } from "./transfer";

export interface Downloads {
  /** Begins a download, or goes on with a failed one. Resolves once it is under way. */
  start(id: string): Promise<void>;
  /** Cancels a download or deletes a model; either way its file goes. */
  remove(id: string): Promise<void>;
  /** Resolves once nothing is under way. */
  idle(): Promise<void>;
  /** Stops every download and forgets every model, for Delete all data. */
  discard(): Promise<void>;
  close(): Promise<void>;
}

/** Goes on with the downloads that the last launch left unfinished. */
export async function openDownloads(core: Core, pace: Pace = USUAL_PACE): Promise<Downloads> {
  const { db, device } = core;
  const transfers = new Map<string, { control: AbortController; ended: Promise<void> }>();
  const inTurn = takeTurns();

  function begin(model: LocalModel): void {
    const control = new AbortController();
    // Where not even the failure can be written down, the next launch takes the download up again.
    const ended = transferModel(core, model, pace, control.signal).catch(() => undefined);
    transfers.set(model.id, { control, ended });
  }

  async function stop(id: string): Promise<void> {
    transfers.get(id)?.control.abort();
    await transfers.get(id)?.ended;
    transfers.delete(id);
  }

  async function stopAll(): Promise<void> {
    await Promise.all([...transfers.keys()].map(stop));
  }

  async function start(id: string): Promise<void> {
    core.gate.refuseIfErasing();
    const shelf = await readShelf(core);
    const model = shelf.models.find((each) => each.id === id);
    if (!model) throw new Refusal("This model is no longer offered.");
    if (model.state === "downloading" || model.state === "ready") return;
    const obstacle = obstacleTo(model, shelf);
    if (obstacle) throw new Refusal(obstacle);

    const { unsupported, isActive, error, ...columns } = model;
    await changeModels(core, async (tx) => {
      await tx.run("DELETE FROM local_models WHERE id = ?", id);
      await tx.insert("local_models", { ...columns, state: "downloading" });
    });
    begin(model);
  }

  // The file goes first: on a full disk, that makes the room to change the row.
  async function remove(id: string): Promise<void> {
    await stop(id);
    const model = await db.first<LocalModel>("SELECT * FROM local_models WHERE id = ?", id);
    if (!model) return;
    await device.files.remove(model.localPath);
    await changeModels(core, (tx) => tx.run("DELETE FROM local_models WHERE id = ?", id));
  }

  async function discard(): Promise<void> {
    await stopAll();
    await device.files.remove(FOLDERS.models);
    await changeModels(core, (tx) => tx.run("DELETE FROM local_models"));
  }

  async function recover(): Promise<void> {
    for (const model of await db.all<LocalModel>("SELECT * FROM local_models")) {
      const isGone = (await device.files.sizeOf(model.localPath)) === null;
      if (isGone && model.receivedBytes > 0) await remove(model.id);
      else if (model.state === "downloading") begin(model);
    }
  }

  // The launch neither waits for this nor fails with it; the next one tries again.
  inTurn(recover).catch(() => undefined);

  return {
    start: (id) => inTurn(() => start(id)),
    remove: (id) => inTurn(() => remove(id)),
    async idle() {
      const begun = await inTurn(async () => [...transfers.values()]);
      await Promise.all(begun.map(({ ended }) => ended));
    },
    discard: () => inTurn(discard),
    close: () => inTurn(stopAll),
  };
}
