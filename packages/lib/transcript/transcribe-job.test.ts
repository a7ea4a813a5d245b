import { expect, test, vi } from "vitest";

import { openTestNotebook, relaunch } from "@/test/fakes/device";
import { soundFile } from "@/test/fakes/speech";
import { findIndexFaults } from "@/test/support/index-faults";

import { insertMediaMemory, localMoment, queueAutoTranscription } from "../capture/new-memory";
import { dismissJob, retryJob } from "../jobs/queue";
import { readDetail } from "../memories/detail";
import { searchMemories } from "../search/search";
import { changeSettings } from "../settings";
import { readSentences } from "./segments";
import { canTranscribe, requestTranscription } from "./transcribe-job";

const ERRANDS = {
  durationMs: 8000,
  lines: [
    { startMs: 0, endMs: 1000, text: "Buy rope." },
    { startMs: 6000, endMs: 7500, text: "Fix the gate." },
  ],
};

const minutes = (count) => ({
  durationMs: count * 60_000,
  lines: Array.from({ length: count }, (_, at) => {
    return { startMs: at * 60_000, endMs: at * 60_000 + 2000, text: `Minute ${at}.` };
  }),
});
const texts = (rows) => rows.map(({ text }) => text);

async function addMemo({ db, device: { files, system } }, script) {
  const localPath = `media/${system.newId()}`;
  await files.append(localPath, script ? soundFile(script) : new Uint8Array());
  return db.write(async (tx) => {
    const asset = { localPath, mimeType: "audio/mp4", sizeBytes: 1 };
    const id = await insertMediaMemory(tx, { type: "audio", ...localMoment(system) }, asset);
    await queueAutoTranscription(tx, system, id, script?.durationMs ?? null);
    return id;
  });
}

async function outcome(notebook, id) {
  await notebook.jobs.idle();
  return { ...(await readDetail(notebook, id)), rows: await readSentences(notebook.db, id) };
}

/** Runs `event` when the engine first hears `text`, before it answers. */
function whenHeard({ device: { speech } }, text, event) {
  const { recognize } = speech;
  speech.recognize = async (...window) => {
    const heard = await recognize(...window);
    if (heard.text !== text) return heard;
    speech.recognize = recognize;
    await event();
    return heard;
  };
}

test("transcript: a 5 s pause gives two rows, the second after the pause", async () => {
  const notebook = await openTestNotebook();
  const detail = await outcome(notebook, await addMemo(notebook, ERRANDS));

  expect(texts(detail.rows)).toEqual(["Buy rope.", "Fix the gate."]);
  expect(detail.rows[1].startMs).toSatisfy((ms) => ms > 5850 && ms <= 6000);
  expect(detail.memory.status).toBe("ready");
  expect(detail.shown).toMatchObject({ kind: "original", text: "Buy rope.\n\nFix the gate." });
  expect(await searchMemories(notebook, "gate")).toMatchObject([
    { startMs: detail.rows[1].startMs },
  ]);
  expect(canTranscribe(detail)).toBe(false);
});

test("a memo gains the length and the waveform that it lacked", async () => {
  const notebook = await openTestNotebook();
  const { asset } = await outcome(notebook, await addMemo(notebook, ERRANDS));
  expect(asset.durationMs).toBe(8000);
  expect(JSON.parse(asset.waveform).map(Math.ceil).join("")).toMatch(/^1{16}0{77}1{25}0{7}$/);
});

test("transcript: silence finds no speech, whatever an engine would say to it", async () => {
  const notebook = await openTestNotebook();
  notebook.device.speech.recognize = async () => ({
    text: "See you next time.",
    confidence: 1,
    words: [],
  });
  const detail = await outcome(notebook, await addMemo(notebook, { durationMs: 8000, lines: [] }));

  expect(detail).toMatchObject({
    rows: [],
    memory: { status: "ready", notice: "No speech found" },
  });
  expect(await notebook.db.all("SELECT 1 FROM search_rows UNION SELECT 1 FROM tags")).toEqual([]);
  expect(canTranscribe(detail)).toBe(true);
});

test("a video with no sound track finds no speech, in any language", async () => {
  const notebook = await openTestNotebook();
  await changeSettings(notebook, { speechLanguage: "fi" });
  const detail = await outcome(notebook, await addMemo(notebook, { durationMs: null, lines: [] }));
  expect(detail.memory).toMatchObject({ status: "ready", notice: "No speech found" });
});

test("transcript: a blank marker is dropped, and a row ends with its file", async () => {
  const notebook = await openTestNotebook();
  const words = [
    { text: "[BLANK_AUDIO]", startMs: 0, endMs: 0 },
    { text: "Done.", startMs: 8000, endMs: 14_000 },
  ];
  notebook.device.speech.recognize = async () => ({
    text: "[BLANK_AUDIO] Done.",
    confidence: 1,
    words,
  });
  const lines = [{ startMs: 0, endMs: 10_000, text: "" }];
  const { rows } = await outcome(notebook, await addMemo(notebook, { durationMs: 10_000, lines }));
  expect(rows).toMatchObject([{ startMs: 8000, endMs: 10_000, text: "Done." }]);
});

test("transcript: an engine that throws on a 30 min memo leaves its audio and a Retry", async () => {
  const notebook = await openTestNotebook();
  const { speech, files } = notebook.device;
  const broken = vi.spyOn(speech, "recognize").mockRejectedValue(new Error("Out of memory"));
  const id = await addMemo(notebook, minutes(30));

  const { memory, asset, jobs } = await outcome(notebook, id);
  expect(memory).toMatchObject({ status: "failed", errorMessage: "Out of memory" });
  expect(files.stored.get(asset.localPath)).toEqual(soundFile(minutes(30)));

  broken.mockRestore();
  await retryJob(notebook, jobs[0]);
  expect((await outcome(notebook, id)).rows).toHaveLength(30);
});

test("transcript: a 15 min file killed at minute 9 goes on from there, repeating no row", async () => {
  const notebook = await openTestNotebook();
  const stuck = new Promise((reached) =>
    whenHeard(notebook, "Minute 9.", () => new Promise(reached)),
  );
  const id = await addMemo(notebook, minutes(15));
  await stuck;
  expect(await readSentences(notebook.db, id)).toHaveLength(9);
  expect((await readDetail(notebook, id)).jobs[0].progress).toBeCloseTo(9 / 15, 1);

  const decode = vi.spyOn(notebook.device.speech, "decode");
  const { rows, asset } = await outcome(await relaunch(notebook), id);
  expect(decode.mock.calls[0][1].startMs).toBeGreaterThan(8 * 60_000);
  expect(texts(rows)).toEqual(texts(minutes(15).lines));
  expect(JSON.parse(asset.waveform)[0]).toBeGreaterThan(0.9);
});

test("a short memo goes between the windows of a long one", async () => {
  const notebook = await openTestNotebook();
  whenHeard(notebook, "Minute 1.", () => addMemo(notebook, ERRANDS));
  await outcome(notebook, await addMemo(notebook, minutes(4)));
  const written = await notebook.db.all("SELECT text FROM transcript_segments ORDER BY rowid");
  expect(texts(written).join(" ")).toBe(
    "Minute 0. Minute 1. Buy rope. Fix the gate. Minute 2. Minute 3.",
  );
});

test("after a cancel, the rows so far stay until another language replaces them", async () => {
  const notebook = await openTestNotebook();
  const { speech } = notebook.device;
  whenHeard(notebook, "Minute 2.", async () =>
    dismissJob(notebook, await notebook.db.first("SELECT * FROM jobs")),
  );
  const id = await addMemo(notebook, minutes(3));
  expect(canTranscribe(await outcome(notebook, id))).toBe(true);

  await requestTranscription(notebook, id, "fr-FR");
  const refused = await outcome(notebook, id);
  expect(refused.memory.errorMessage).toBe("Language not available offline");
  expect(texts(refused.rows)).toEqual(["Minute 0.", "Minute 1."]);
  expect(canTranscribe(refused)).toBe(true);

  speech.languages.push("fr");
  speech.recognize = async () => ({ text: "Bonjour.", confidence: null, words: [] });
  await requestTranscription(notebook, id, "fr-FR");
  const { rows, shown } = await outcome(notebook, id);
  expect(texts(rows)).toEqual(["Bonjour.", "Bonjour.", "Bonjour."]);
  expect(shown.language).toBe("fr-FR");
  expect(await searchMemories(notebook, "minute")).toEqual([]);
  expect(await findIndexFaults(notebook.db)).toEqual([]);
});

test("damaged and empty audio each fail once with their cause, and stop no other job", async () => {
  const notebook = await openTestNotebook();
  const damaged = await addMemo(notebook, null);
  const empty = await addMemo(notebook, { durationMs: 0, lines: [] });
  expect((await outcome(notebook, await addMemo(notebook, ERRANDS))).rows).toHaveLength(2);
  for (const [id, cause] of [
    [damaged, "damaged"],
    [empty, "empty"],
  ]) {
    const { jobs } = await outcome(notebook, id);
    expect(jobs).toMatchObject([{ attempts: 1, error: expect.stringContaining(cause) }]);
  }
});
