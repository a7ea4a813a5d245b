import { beforeEach, describe, expect, test, vi } from "vitest";

import { openTestNotebook, relaunch, type TestNotebook } from "@/test/fakes/device";

import { editMemory, saveNote } from "../capture/notes";
import { deleteMemory } from "../memories/delete";
import { readDetail } from "../memories/detail";
import { addVersion } from "../memories/versions";
import { changeSettings } from "../settings";
import { findHashtags } from "./find-hashtags";
import { addTag, readTagging, removeTag, rerunTagging, suggestTags } from "./tags";
import { createTextAnalyzer } from "./text-analyzer";

const analyzer = createTextAnalyzer();
let notebook: TestNotebook;

beforeEach(async () => {
  notebook = await openTestNotebook();
  Object.assign(notebook.device.analyzer, analyzer);
});

async function write(body: string, title = "") {
  const id = await saveNote(notebook, { title, body });
  await notebook.jobs.idle();
  return id;
}

const edit = (id: string, body: string) => editMemory(notebook, id, { title: "", body });

async function taggingOf(id: string) {
  await notebook.jobs.idle();
  return readTagging(notebook, id);
}

const tagsOf = async (id: string) => (await taggingOf(id)).tags.map(({ name }) => name);

describe("the tag job", () => {
  test("stores the tags, entities and sentiment of the title and text", async () => {
    const id = await write("A **wonderful** evening with Maya.", "Lisbon");
    expect(await taggingOf(id)).toEqual({
      tags: [
        { name: "lisbon", origin: "auto" },
        { name: "maya", origin: "auto" },
      ],
      entities: [
        { kind: "place", name: "Lisbon", tagName: "lisbon" },
        { kind: "person", name: "Maya", tagName: "maya" },
      ],
    });
    expect((await readDetail(notebook, id))?.memory.sentiment).toBe("positive");
  });

  test("follows an edit, keeps the rows that still hold, and leaves no orphan", async () => {
    const id = await write("From Lisbon to Porto.");
    const rows = () =>
      notebook.db.all("SELECT id, name FROM tags UNION SELECT id, name FROM entities");
    const before = await rows();
    await edit(id, "Only Lisbon.");
    expect(await tagsOf(id)).toEqual(["lisbon"]);
    expect(await rows()).toHaveLength(2);
    expect(before).toEqual(expect.arrayContaining(await rows()));
    await deleteMemory(notebook, id);
    expect(await rows()).toEqual([]);
  });

  test("reads the owner's words, not the model's that are shown", async () => {
    const memoryId = await write("Back in Lisbon.");
    const polish = { memoryId, kind: "polish", language: "en", text: "Back in Paris." } as const;
    await notebook.db.write((tx) => addVersion(tx, polish, { show: true }));
    await rerunTagging(notebook, memoryId);
    expect(await tagsOf(memoryId)).toEqual(["lisbon"]);
  });

  test("runs only when asked while auto-tagging is off", async () => {
    await changeSettings(notebook, { autoTagging: false });
    const id = await write("Back in Lisbon.");
    expect(await tagsOf(id)).toEqual([]);
    await rerunTagging(notebook, id);
    expect(await tagsOf(id)).toEqual(["lisbon"]);
  });

  test("gives a name the kind that the notebook knows, in any language", async () => {
    await write("We took the train to Sintra.");
    const sintra = { kind: "place", name: "Sintra", tagName: "sintra" };
    expect((await taggingOf(await write("- [ ] Sintra"))).entities).toEqual([sintra]);
    const id = await write("Ontem fomos de comboio para Sintra e choveu o dia inteiro.");
    expect((await taggingOf(id)).entities).toEqual([sintra]);
    expect((await readDetail(notebook, id))?.memory.sentiment).toBeNull();
  });

  test("finds the owner's own tags as names in a language that it cannot read", async () => {
    await addTag(notebook, await write("Билеты"), "Казань");
    expect(await tagsOf(await write("Завтра мы едем в Казань на поезде."))).toEqual(["казань"]);
  });
});

describe("a removed tag", () => {
  test("stays removed through re-runs, edits, clean-up and a restart, on that memory only", async () => {
    const id = await write("Back in Lisbon.");
    await removeTag(notebook, id, "lisbon");
    expect(await notebook.db.all("SELECT * FROM tags")).toEqual([]);
    notebook = await relaunch(notebook);
    await rerunTagging(notebook, id);
    expect(await taggingOf(id)).toEqual({ tags: [], entities: [] });
    await edit(id, "Lisbon's trams, and then Porto.");
    expect(await tagsOf(id)).toEqual(["porto"]);
    expect(await tagsOf(await write("Lisbon again."))).toEqual(["lisbon"]);
  });

  test("comes back when it is added by hand", async () => {
    const id = await write("Back in Lisbon.");
    await removeTag(notebook, id, "lisbon");
    await addTag(notebook, id, "Lisbon");
    await rerunTagging(notebook, id);
    expect(await taggingOf(id)).toMatchObject({
      tags: [{ name: "lisbon", origin: "user" }],
      entities: [{ name: "Lisbon" }],
    });
  });

  test("stays removed if it goes while the analyzer is reading", async () => {
    const id = await write("Back in Lisbon.");
    vi.spyOn(notebook.device.analyzer, "tag").mockImplementation(async (text, hints) => {
      await removeTag(notebook, id, "lisbon");
      return analyzer.tag(text, hints);
    });
    await rerunTagging(notebook, id);
    expect(await tagsOf(id)).toEqual([]);
  });
});

describe("the owner's tags", () => {
  test("tags: Äpfel and äpfel are one, as is thé composed or not, and thé is not the", async () => {
    const id = await write("Shopping");
    for (const name of ["Äpfel", "äpfel", "th\u00E9", "the\u0301", "the"]) {
      await addTag(notebook, id, name);
    }
    expect(await tagsOf(id)).toEqual(["the", "th\u00E9", "äpfel"]);
  });

  test("are one however they were typed or pasted", async () => {
    const id = await write("Shopping");
    for (const name of ["ana's İzmir", " #Ana’s\u00A0 izmir\u200B\n"])
      await addTag(notebook, id, name);
    expect(await tagsOf(id)).toEqual(["ana's izmir"]);
  });

  test("hold 1 to 40 characters", async () => {
    const id = await write("Shopping");
    await expect(addTag(notebook, id, " # ")).rejects.toThrow("Type a name");
    await expect(addTag(notebook, id, "a".repeat(41))).rejects.toThrow("this one has 41");
    await addTag(notebook, id, "🌱".repeat(40));
    expect(await tagsOf(id)).toEqual(["🌱".repeat(40)]);
  });

  test("are suggested from other memories, by their start and then by use", async () => {
    await write("#garden #sugar #gardening");
    await write("#sugar #gardening #work");
    const id = await write("#garage");
    expect(await suggestTags(notebook, id, "GAR")).toEqual(["gardening", "garden", "sugar"]);
    expect(await suggestTags(notebook, id, "")).toEqual(["gardening", "sugar", "garden", "work"]);
    expect(await suggestTags(notebook, id, "%")).toEqual([]);
  });
});

describe("a hashtag", () => {
  test("is an owner's tag that takes none of the five places", async () => {
    const id = await write(
      "See Lisbon, Porto, Madrid, Rome, Oslo, Berlin and Tokyo. #trips #Lisbon",
    );
    const { tags } = await taggingOf(id);
    expect(tags.slice(0, 2)).toEqual([
      { name: "lisbon", origin: "user" },
      { name: "trips", origin: "user" },
    ]);
    expect(tags.filter(({ origin }) => origin === "auto")).toHaveLength(5);
  });

  test("leaves with its text, while a tag added by hand stays", async () => {
    const id = await write("Sow dill #garden #spring");
    await addTag(notebook, id, "herbs");
    await edit(id, "Sow dill #garden");
    expect(await tagsOf(id)).toEqual(["garden", "herbs"]);
  });

  test("stays removed through an edit elsewhere", async () => {
    const id = await write("Sow dill #garden");
    await removeTag(notebook, id, "garden");
    await edit(id, "Sow parsley #garden");
    expect(await tagsOf(id)).toEqual([]);
  });

  test.each([
    ["#Café, (#to-do) **#読書** #a/b.", ["café", "to-do", "読書", "a/b"]],
    ["# Heading\n## Two\nC# and flat #2 in #4f46e5", []],
    ["https://example.com/#top and `#include`", []],
  ])("in %j is %j", (text, names) => {
    expect([...findHashtags(text)]).toEqual(names);
  });
});
