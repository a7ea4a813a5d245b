import * as fc from "fast-check";
import { setImmediate as nextTask } from "node:timers/promises";
import { expect, test } from "vitest";

import { editMemory, saveNote } from "@/packages/lib/capture/notes";
import { importFile } from "@/packages/lib/imports/import-file";
import { retryJob } from "@/packages/lib/jobs/queue";
import { deleteMemory } from "@/packages/lib/memories/delete";
import { readDetail } from "@/packages/lib/memories/detail";
import { deleteVersion, showVersion } from "@/packages/lib/memories/versions";
import { requestRewrite } from "@/packages/lib/rewriting/request";
import { searchMemories } from "@/packages/lib/search/search";
import { addTag } from "@/packages/lib/tagging/tags";

import { openTestNotebook, relaunch } from "./fakes/device";
import { installModel } from "./fakes/models";
import { soundFile } from "./fakes/speech";
import { dropAllFiles } from "./fakes/sqlite";
import { bytesOnDisk } from "./support/database-bytes";
import { injectFault } from "./support/faults";
import { findNotebookFaults } from "./support/notebook-faults";

const SEQUENCES = Number(process.env.SEQUENCES ?? 60);

// Far enough apart to be heard in separate windows, each with a commit of its own.
const threeLines = (word) =>
  ["One", "Two", "Three"].map((count, at) => ({
    startMs: at * 4800,
    endMs: at * 4800 + 960,
    text: `${count} ${word}.`,
  }));

/**
 * What the owner does. Each step gets a word that no other has, and the promises made so far about
 * one memory. It adds to them only once the notebook has said that it worked.
 */
const CAPTURES = {
  async note(notebook, word) {
    const original = `Lisbon ${word} #${word}s\n- [ ] ${word}`;
    return { id: await saveNote(notebook, { title: word, body: original }), original };
  },
  async memo({ recording, device }) {
    await recording.start();
    await device.recorder.speak(3000);
    const bytes = device.recorder.take && device.files.stored.get(device.recorder.take.path);
    return { id: await recording.stop(), bytes };
  },
  async sound(notebook, word) {
    const bytes = soundFile({ durationMs: 11_000, lines: threeLines(word) });
    const id = await importFile(notebook, notebook.device.media.offer(`${word}.wav`, bytes));
    return { id, bytes, sentences: threeLines(word).map(({ text }) => text) };
  },
  async photo(notebook, word) {
    const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, ...Buffer.from(word));
    return {
      id: await importFile(notebook, notebook.device.media.offer(`${word}.jpg`, bytes)),
      bytes,
    };
  },
};

const CHANGES = {
  async edit(notebook, word, promised) {
    await editMemory(notebook, promised.id, { title: "", body: `Porto ${word}` });
    promised.edits.push(`Porto ${word}`);
  },
  async tag(notebook, word, promised) {
    await addTag(notebook, promised.id, word);
    promised.tags.push(word);
  },
  polish: (notebook, _, { id }) => requestRewrite(notebook, id, { kind: "polish" }),
  async showFirstVersion(notebook, _, { id }) {
    const [first] = (await readDetail(notebook, id)).versions;
    if (first) await showVersion(notebook, first);
  },
  async deleteShownVersion(notebook, _, promised) {
    const { shown } = await readDetail(notebook, promised.id);
    if (!shown || shown.kind === "original") return;
    promised.edits = promised.edits.filter((text) => text !== shown.text);
    await deleteVersion(notebook, shown);
  },
  async delete(notebook, _, promised) {
    promised.fate = "unknown";
    await deleteMemory(notebook, promised.id);
    promised.fate = "deleted";
  },
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(CAPTURES), ...Object.keys(CHANGES)),
  target: fc.nat(),
  // How far the jobs get before the next step.
  jobTurns: fc.nat(1500),
});
const fault = fc.record({
  kind: fc.constantFrom("killed before", "killed after", "disk full"),
  afterWrites: fc.noBias(fc.nat(120)),
});
const launches = fc.array(
  fc.record({ steps: fc.array(step, { minLength: 5, maxLength: 12 }), fault }),
  {
    minLength: 1,
    maxLength: 3,
  },
);

async function act(notebook, promises, { name, target }, word) {
  if (name in CAPTURES) {
    const made = await CAPTURES[name](notebook, word);
    if (made.id) promises.push({ ...made, words: [word], edits: [], tags: [], fate: "kept" });
    return;
  }
  const kept = promises.filter(({ fate }) => fate === "kept");
  const promised = kept[target % kept.length];
  promised?.words.push(word);
  if (promised) await CHANGES[name](notebook, word, promised);
}

async function expectKept(notebook, { id, original, bytes, sentences, edits, tags }) {
  const textsOf = async (table, which) =>
    (await notebook.db.all(`SELECT text FROM ${table} WHERE memoryId = ? ${which}`, id)).map(
      (row) => row.text,
    );
  const { asset } = await readDetail(notebook, id);
  if (bytes)
    expect(Buffer.compare(notebook.device.files.stored.get(asset.localPath), bytes)).toBe(0);
  if (original) expect(await textsOf("text_versions", "AND kind = 'original'")).toEqual([original]);
  if (sentences)
    expect(await textsOf("transcript_segments", "ORDER BY position")).toEqual(sentences);
  expect(await textsOf("text_versions", "AND kind = 'edit'")).toEqual(
    expect.arrayContaining(edits),
  );
  for (const tag of tags) {
    expect((await searchMemories(notebook, tag)).map(({ card }) => card.id)).toEqual([id]);
  }
}

test(
  `a kill or a full disk at any write loses nothing acknowledged, in ${SEQUENCES} sequences`,
  { timeout: 60_000 + SEQUENCES * 1000 },
  async () => {
    const seen = { sequences: 0, launches: 0, faults: 0, kept: 0, deleted: 0, unknown: 0 };
    const property = fc.asyncProperty(launches, async (sequence) => {
      let notebook = await openTestNotebook();
      await installModel(notebook);
      const promises = [];
      let words = 0;

      for (const { steps, fault } of sequence) {
        const injected = injectFault(notebook.device, fault);
        for (const next of steps) {
          if (injected.isDead()) break;
          await act(notebook, promises, next, `quillo${words++}x`).catch((error) => {
            if (!injected.hasStruck() && next.name !== "polish") throw error;
          });
          for (let turn = 0; turn < next.jobTurns; turn++) await null;
        }
        seen.launches++;
        seen.faults += Number(injected.hasStruck());

        // Whatever the old launch was still doing must die with it.
        const killed = injectFault(notebook.device, { kind: "killed before", afterWrites: -1 });
        await notebook.jobs.stop();
        await nextTask();
        killed.mend();
        injected.mend();
        notebook = await relaunch(notebook);
        await notebook.recording.recovery;
        expect(await findNotebookFaults(notebook)).toEqual([]);
      }

      await notebook.jobs.idle();
      for (const job of await notebook.db.all("SELECT * FROM jobs WHERE state = 'failed'")) {
        await retryJob(notebook, job);
      }
      await notebook.jobs.idle();
      expect(await findNotebookFaults(notebook)).toEqual([]);

      const onDisk = bytesOnDisk(notebook.device.sql).toString("latin1").toLowerCase();
      for (const promised of promises) {
        seen[promised.fate]++;
        if (promised.fate === "kept") await expectKept(notebook, promised);
        if (promised.fate === "deleted") {
          expect([promised.id, ...promised.words].filter((word) => onDisk.includes(word))).toEqual(
            [],
          );
        }
      }
      await notebook.close();
      if (++seen.sequences % 200 === 0) dropAllFiles();
    });

    await fc.assert(property, { numRuns: SEQUENCES });
    expect(seen.faults).toBeGreaterThan(seen.launches / 2);
    expect(Math.min(seen.kept, seen.deleted)).toBeGreaterThan(0);
    if (process.env.SEQUENCES) console.warn(seen);
  },
);
