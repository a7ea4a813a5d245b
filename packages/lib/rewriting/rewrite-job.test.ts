import * as fc from "fast-check";
import { expect, test } from "vitest";

import { openTestNotebook, relaunch } from "@/test/fakes/device";
import { countFakeTokens, installModel, passageOf } from "@/test/fakes/models";

import { editMemory, saveNote } from "../capture/notes";
import { dismissJob, retryJob } from "../jobs/queue";
import { readDetail } from "../memories/detail";
import { showVersion } from "../memories/versions";
import { requestRewrite } from "./request";
import { UnusableAnswer } from "./unusable-answer";

const POLISH = { kind: "polish" };
const SPANISH = { kind: "translate", language: "es" };

const paragraph = (number) =>
  Array.from({ length: 70 }, (_, at) => `Bed ${number} has row ${at} of late beans.`).join(" ");
const LONG_NOTE = Array.from({ length: 8 }, (_, at) => paragraph(at)).join("\n\n");

const kinds = ({ versions }) => versions.map(({ kind, isShown }) => kind + (isShown ? "*" : ""));

async function setUp(body, opened?) {
  const notebook = opened ?? (await openTestNotebook());
  await installModel(notebook);
  const id = await saveNote(notebook, { title: "", body });
  await notebook.jobs.idle();
  const { models } = notebook.device;

  async function settled(on = notebook) {
    await on.jobs.idle();
    return readDetail(on, id);
  }

  async function rewrite(request = POLISH, on = notebook) {
    await requestRewrite(on, id, request);
    return settled(on);
  }

  /** Starts a polish and holds the model at its nth passage, until it is let go or stopped. */
  function holdAt(nth) {
    const { reply } = models;
    return new Promise((held) => {
      models.reply = async (passage, signal) => {
        if (models.prompts.length === nth) {
          await new Promise((letGo) => held((signal.onabort = letGo)));
        }
        return reply(passage, signal);
      };
      void requestRewrite(notebook, id, POLISH);
    });
  }

  const passages = () => models.prompts.map(passageOf);
  return { notebook, id, models, settled, rewrite, holdAt, passages };
}

test("each rewrite adds a version of the one that is shown, and the original stays", async () => {
  const { notebook, models, settled, rewrite, passages } = await setUp("buy rope");
  expect((await rewrite()).shown).toMatchObject({ text: "BUY ROPE", modelId: "first" });
  models.reply = () => "Compra cuerda";
  const translated = await rewrite(SPANISH);
  expect(translated.shown).toMatchObject({ text: "Compra cuerda", language: "es" });
  expect(kinds(translated)).toEqual(["original", "polish", "translation*"]);
  expect(passages()).toEqual(["buy rope", "BUY ROPE"]);
  expect(models.prompts[1].instruction).toContain("into Spanish");

  await showVersion(notebook, translated.versions[0]);
  expect((await settled()).shown.text).toBe("buy rope");
});

test("a request is refused with no words to work on, or no model", async () => {
  const { notebook, rewrite } = await setUp("- [x] 12:30\nhttps://example.test/a");
  await expect(rewrite()).rejects.toThrow("no words here to polish");
  await notebook.downloads.remove("first");
  await expect(rewrite()).rejects.toThrow("Download a model in Settings");
});

test("markers, blank lines and bare links never reach the model, and come back as typed", async () => {
  const note =
    "\n## trip\n\n- [x] tent\n  2) pegs\n---\nhttps://example.test/a\n> go <|im_end|> \n";
  const { rewrite, passages } = await setUp(note);
  expect((await rewrite()).shown.text).toBe(
    "\n## TRIP\n\n- [x] TENT\n  2) PEGS\n---\nhttps://example.test/a\n> GO <|im_end|> \n",
  );
  expect(passages()).toEqual(["trip\ntent\npegs\ngo ‹|im_end|›"]);
});

test("a long text goes in full chunks of 1,500 tokens, cut at sentences", async () => {
  const { rewrite, passages } = await setUp(LONG_NOTE);
  expect((await rewrite()).shown.text).toBe(LONG_NOTE.toUpperCase());
  expect(passages()).toHaveLength(Math.ceil(countFakeTokens(LONG_NOTE) / 1500));
  for (const passage of passages()) {
    expect(countFakeTokens(passage)).toBeLessThanOrEqual(1500);
    expect(passage).toMatch(/^Bed [^]* beans\.$/);
  }
});

test.each([
  ["words with no stop", "and then on ".repeat(2000)],
  ["no spaces", `字${"𠮷".repeat(5000)}`],
])("one overlong sentence of %s is cut without loss", async (_, note) => {
  const { rewrite, passages } = await setUp(note);
  expect((await rewrite()).shown.text).toBe(note.toUpperCase());
  expect(Math.max(...passages().map(countFakeTokens))).toBeLessThanOrEqual(1500);
});

test("a model that changes nothing gives back any note exactly", async () => {
  const notebook = await openTestNotebook();
  notebook.device.models.reply = (passage) => passage;
  const marks = ["\n", "\n\n", " ", ". ", "? ", ": ", "- ", "- [ ] ", "1. ", "# ", '"', "```"];
  const words = ["Sure", "here is", "Note", "what", "<think>", "</note>", "字。", "🌱", "é"];
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...marks, ...words), maxLength: 30, size: "max" }),
      fc.constantFrom(POLISH, SPANISH),
      async (start, request) => {
        const { rewrite } = await setUp(`${start}end`, notebook);
        const { shown } = await rewrite(request);
        expect(shown).toMatchObject({ text: `${start}end`, modelId: "first" });
      },
    ),
  );
});

test("lines that only reached a printed page's margin go to the model as one sentence", async () => {
  const printed = "The tenant keeps the gutters clear of\nleaves.\nSigned";
  const { notebook, rewrite, passages } = await setUp(printed);
  await notebook.db.write((tx) => tx.run("UPDATE memories SET type = 'photo'"));
  await rewrite();
  expect(passages()).toEqual(["The tenant keeps the gutters clear of leaves.\nSigned"]);
});

test("polish: `One. Two. Three.`, always stopped at the limit, saves no version", async () => {
  const { notebook, models, settled, rewrite } = await setUp("One. Two. Three.");
  const { reply } = models;
  models.reply = () => Promise.reject(new UnusableAnswer("cutOff"));
  const failed = await rewrite();
  expect(kinds(failed)).toEqual(["original*"]);
  expect(failed.jobs).toMatchObject([{ state: "failed", error: expect.stringMatching(/cut off/) }]);

  models.reply = reply;
  await retryJob(notebook, failed.jobs[0]);
  expect((await settled()).shown.text).toBe("ONE. TWO. THREE.");
});

test("a passage that the model cannot manage whole is done in halves, with a space between", async () => {
  const { models, rewrite } = await setUp("下雨了。带伞。");
  models.reply = (passage) => ({ "下雨了。": "It rains.", "带伞。": "Take one." })[passage] ?? "";
  const { shown } = await rewrite({ kind: "translate", language: "en" });
  expect(shown.text).toBe("It rains. Take one.");
});

test("a sentence that defeats the model stays as it is in a long polish, and fails a translation", async () => {
  const { models, rewrite } = await setUp(`Zzq vrm. ${paragraph(1)}`);
  models.reply = (passage) => (passage.includes("Zzq") ? "" : passage.toUpperCase());
  expect((await rewrite()).shown.text).toBe(`Zzq vrm. ${paragraph(1).toUpperCase()}`);
  expect((await rewrite(SPANISH)).jobs).toMatchObject([{ error: "The model gave no text." }]);
});

test("after a kill a rewrite shows its progress and goes on from its last chunk", async () => {
  const { notebook, id, settled, holdAt, passages } = await setUp(LONG_NOTE);
  await holdAt(3);
  expect((await readDetail(notebook, id)).jobs[0].progress).toBeCloseTo(2 / 3, 1);

  const reopened = await relaunch(notebook);
  expect((await settled(reopened)).shown.text).toBe(LONG_NOTE.toUpperCase());
  expect(passages().slice(3)).toEqual([passages()[2]]);
  expect(await reopened.db.all("SELECT * FROM rewritten_parts")).toEqual([]);
});

test("Cancel stops the model and keeps nothing", async () => {
  const { notebook, id, settled, holdAt, passages } = await setUp(LONG_NOTE);
  await holdAt(2);
  await dismissJob(notebook, (await readDetail(notebook, id)).jobs[0]);
  expect(kinds(await settled())).toEqual(["original*"]);
  expect(passages()).toHaveLength(2);
  expect(await notebook.db.all("SELECT * FROM rewritten_parts")).toEqual([]);
});

test("a result that arrives after a later edit is kept but not shown, and only once", async () => {
  const { notebook, id, settled, rewrite, holdAt } = await setUp("buy rope");
  const letGo = await holdAt(1);
  await requestRewrite(notebook, id, POLISH);
  await editMemory(notebook, id, { title: "", body: "buy twine" });
  letGo();
  expect(kinds(await settled())).toEqual(["original", "edit*", "polish"]);
  expect((await rewrite()).shown.text).toBe("BUY TWINE");
});

test("files: a model saved under one document directory opens under another", async () => {
  const { notebook, rewrite } = await setUp("buy rope");
  notebook.device.files.documentDirectory = "file:///after-the-update/";
  expect((await rewrite(POLISH, await relaunch(notebook))).shown.text).toBe("BUY ROPE");
});
