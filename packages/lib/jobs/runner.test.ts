import { expect, test, vi } from "vitest";

import { createFakeDevice } from "@/test/fakes/device";

import { insertMemory, localMoment } from "../capture/new-memory";
import { openDatabase } from "../db/open";
import { Refusal } from "../errors";
import { deleteMemory } from "../memories/delete";
import { readDetail } from "../memories/detail";
import { dismissJob, enqueueJob, retryJob } from "./queue";
import { startJobRunner } from "./runner";

const nothing = async () => {};

async function setUp() {
  const device = await createFakeDevice();
  const core = { device, db: await openDatabase(device.sql, device.system) };
  const queue = (...requests) =>
    core.db.write(async (tx) => {
      const id = await insertMemory(tx, { type: "audio", ...localMoment(device.system) });
      for (const request of requests) await enqueueJob(tx, id, request);
      return id;
    });
  const statusOf = async (id) => (await readDetail(core, id)).memory.status;
  return { core, queue, statusOf };
}

test("a memory is queued, then processing from its first job to its last, then ready", async () => {
  const { core, queue, statusOf } = await setUp();
  expect(await statusOf(await queue())).toBe("ready");
  const id = await queue({ kind: "ocr" }, { kind: "tag" });
  const seen = [statusOf(id)];
  core.db.subscribe(() => seen.push(statusOf(id)));

  await startJobRunner(core, { ocr: async () => nothing, tag: async () => nothing }).idle();
  const processing = Array(3).fill("processing");
  expect(await Promise.all(seen)).toEqual(["queued", ...processing, "ready"]);
});

test("jobs run one at a time, in the order they came", async () => {
  const { core, queue } = await setUp();
  const log = [];
  const runner = startJobRunner(core, {
    async ocr({ job }) {
      log.push(["start", job.memoryId]);
      await new Promise((resume) => setTimeout(resume, 5));
      log.push(["end", job.memoryId]);
      return nothing;
    },
  });
  const ids = await Promise.all([1, 2, 3].map(() => queue({ kind: "ocr" })));
  await runner.idle();
  expect(log).toEqual(
    ids.flatMap((id) => [
      ["start", id],
      ["end", id],
    ]),
  );
});

test("a job is retried three times, fails with its reason, and runs again on Retry", async () => {
  const { core, queue, statusOf } = await setUp();
  const id = await queue({ kind: "ocr" });
  const ocr = vi.fn().mockRejectedValue(new Error("The engine is busy"));
  const runner = startJobRunner(core, { ocr });
  await runner.idle();
  expect(ocr).toHaveBeenCalledTimes(4);
  const { memory, jobs } = await readDetail(core, id);
  expect(memory).toMatchObject({ status: "failed", errorMessage: "The engine is busy" });

  ocr.mockResolvedValue(nothing);
  await retryJob(core, jobs[0]);
  await runner.idle();
  expect(await statusOf(id)).toBe("ready");
});

test("a refusal is not retried, stops no other job, and can be dismissed", async () => {
  const { core, queue, statusOf } = await setUp();
  const [refused, other] = [await queue({ kind: "transcribe" }), await queue({ kind: "ocr" })];
  const transcribe = vi.fn().mockRejectedValue(new Refusal("Language not available offline"));
  await startJobRunner(core, { transcribe, ocr: async () => nothing }).idle();
  expect(transcribe).toHaveBeenCalledTimes(1);
  expect([await statusOf(refused), await statusOf(other)]).toEqual(["failed", "ready"]);

  await dismissJob(core, (await readDetail(core, refused)).jobs[0]);
  expect((await readDetail(core, refused)).memory).toMatchObject({
    status: "ready",
    errorMessage: null,
  });
});

test("a job that kills the app each time is given up after four launches", async () => {
  const { core, queue, statusOf } = await setUp();
  const id = await queue({ kind: "ocr" });
  const ocr = vi.fn(() => new Promise(() => {}));
  for (let launch = 1; launch <= 4; launch++) {
    startJobRunner(core, { ocr });
    await vi.waitFor(() => expect(ocr).toHaveBeenCalledTimes(launch));
  }
  await startJobRunner(core, { ocr }).idle();
  expect(ocr).toHaveBeenCalledTimes(4);
  expect(await statusOf(id)).toBe("failed");
});

test("a long job gives way to shorter ones as often as needed, and repeats no step", async () => {
  const { core, queue, statusOf } = await setUp();
  const id = await queue({ kind: "transcribe", effort: 60_000 });
  const log = [];
  await startJobRunner(core, {
    async transcribe({ job, advance }) {
      for (let step = Number(job.checkpoint) + 1; step <= 6; step++) {
        await queue({ kind: "ocr" });
        await advance({ progress: step / 7, checkpoint: `${step}` }, async () => log.push(step));
      }
      return nothing;
    },
    ocr: async () => async () => log.push("ocr"),
  }).idle();
  expect(log).toEqual([1, 2, 3, 4, 5, 6].flatMap((step) => [step, "ocr"]));
  expect(await statusOf(id)).toBe("ready");
});

test("the job of a deleted memory is stopped and its result dropped", async () => {
  const { core, queue } = await setUp();
  await queue({ kind: "ocr" });
  const write = vi.fn();
  let signalGiven;
  await startJobRunner(core, {
    async ocr({ job, signal }) {
      signalGiven = signal;
      await deleteMemory(core, job.memoryId);
      return write;
    },
  }).idle();
  expect(signalGiven.aborted).toBe(true);
  expect(write).not.toHaveBeenCalled();
});
