import { expect, test } from "vitest";

import { openTestNotebook } from "@/test/fakes/device";

import { editMemory, saveNote } from "../capture/notes";
import { addTags } from "../tagging/tags";
import { formatDate, formatDayHeading, formatTime } from "../text/dates";
import { headlineOf } from "./cards";
import { deleteMemory } from "./delete";
import { createTimelineReader } from "./timeline";

const ALL = { type: null, name: null };

const at = (iso) => ({
  capturedAt: Date.parse(iso),
  utcOffsetMinutes: (Date.parse(`${iso.slice(0, 16)}Z`) - Date.parse(iso)) / 60_000,
});

async function notebookOf(notes) {
  const notebook = await openTestNotebook();
  const reader = createTimelineReader(notebook);
  notebook.db.subscribe(reader.forget);
  // The launch reads the clock too, which would move the first note off its instant.
  await notebook.jobs.idle();
  const ids = [];
  for (const [iso, body] of notes) {
    const { capturedAt: now, utcOffsetMinutes } = at(iso);
    Object.assign(notebook.device.system.clock, { now, utcOffsetMinutes });
    ids.push(await saveNote(notebook, { title: "", body }));
    await notebook.jobs.idle();
  }
  const previews = async (filter = ALL, limit = 30) =>
    (await reader.read(filter, limit)).cards.map(({ preview }) => preview);
  return { notebook, reader, ids, previews };
}

test("pages go newest first, also before 1970 and within one instant", async () => {
  const { reader, previews } = await notebookOf([
    ["2026-01-02T09:00+00:00", "b"],
    ["1660-01-11T09:00+00:00", "c"],
    ["2026-01-02T09:00+00:00", "a"],
  ]);
  expect(await previews(ALL, 2)).toEqual(["a", "b"]);
  expect(await reader.read(ALL, 2)).toMatchObject({ hasMore: true, counts: { text: 3 } });
  expect(await previews(ALL, 3)).toEqual(["a", "b", "c"]);
  expect((await reader.read(ALL, 3)).hasMore).toBe(false);
});

test("a flight over the date line splits no day in two", async () => {
  const { previews } = await notebookOf([
    ["2026-05-09T22:00+09:00", "9 May, Tokyo"],
    ["2026-05-10T00:30+09:00", "10 May, Tokyo"],
    ["2026-05-09T18:00-07:00", "9 May, landed"],
  ]);
  expect(await previews()).toEqual(["10 May, Tokyo", "9 May, Tokyo", "9 May, landed"]);
});

test("cards and filters follow edits, tags and deletions", async () => {
  const { notebook, reader, ids, previews } = await notebookOf([
    ["2026-01-01T09:00+00:00", "one"],
    ["2026-01-02T09:00+00:00", "two"],
  ]);
  await previews();
  await editMemory(notebook, ids[0], { title: "", body: "uno" });
  await notebook.db.write((tx) => addTags(tx, ids[0], ["it's"], "user"));
  expect(await previews({ type: "text", name: "it's" })).toEqual(["uno"]);
  expect(await previews({ type: "photo", name: null })).toEqual([]);
  expect((await reader.read(ALL, 30)).commonTags).toEqual(["it's"]);

  await deleteMemory(notebook, ids[0]);
  expect(await reader.read(ALL, 30)).toMatchObject({ counts: { text: 1 }, commonTags: [] });
});

test("timeline: 10 May 00:30 at +09:00, viewed at -07:00, is still 10 May 00:30", () => {
  const captured = at("2026-05-10T00:30+09:00");
  const sameClock = at("2026-05-10T00:30-07:00");
  expect(formatTime(captured)).toBe(formatTime(sameClock));
  expect(formatTime(captured)).toMatch(/^(12|0?0)\D30/);
  expect(formatDate(captured)).toContain("10");
  expect(formatDayHeading(captured, at("2026-05-10T09:00-07:00"))).toBe("Today");
});

test("timeline: Berlin, 28 March 23:40, viewed 30 March 00:20, is under 28 March", () => {
  const captured = at("2026-03-28T23:40+01:00");
  expect(formatDayHeading(captured, at("2026-03-30T00:20+02:00"))).toContain("28");
  expect(formatDayHeading(captured, at("2026-03-29T23:59+02:00"))).toBe("Yesterday");
});

test.each([
  [{ title: "Plan", preview: "Dig.\nSow." }, "Plan", "Dig.\nSow."],
  [
    { preview: "Ring Dr. Okafor. She is in on Friday." },
    "Ring Dr. Okafor.",
    "She is in on Friday.",
  ],
  [{ preview: "milk\neggs" }, "milk", "eggs"],
  [{ type: "file", originalName: "lease.pdf", preview: "Terms" }, "lease.pdf", "Terms"],
  [{ type: "audio", preview: "" }, "Voice memo", ""],
])("the headline of %j", (memory, headline, rest) => {
  expect(headlineOf({ type: "text", title: null, ...memory })).toEqual({ headline, rest });
});
