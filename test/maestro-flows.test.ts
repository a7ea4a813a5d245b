import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import ts from "typescript";
import { describe, expect, test } from "vitest";
import { parseAllDocuments } from "yaml";

import config from "../app.config";
import { PAGE_TEXT } from "./fixtures/imports";
import { SPEECH_SENTENCES } from "./fixtures/speech";

/** What the system's own prompts, settings and pickers show. */
const SYSTEM_LABELS = [
  ...["Don’t allow", "Permissions", "Microphone"],
  ...["Photo taken on", "Add", "Done", "Open", "agreement.pdf"],
];

/** The keys under which a string selects an element by its label. */
const LABEL_KEYS = [
  ...["tapOn", "doubleTapOn", "longPressOn", "copyTextFrom", "assertVisible", "assertNotVisible"],
  ...["text", "visible", "notVisible", "element", "from", "above", "below"],
];

const read = (path) => readFileSync(path, "utf8");

const filesIn = (folder, name) =>
  readdirSync(folder, { recursive: true })
    .map((path) => join(folder, String(path)))
    .filter((path) => name.test(path));

/** The strings and the text in a source file, without its names and comments. */
function stringsIn(path) {
  const strings = [];
  function visit(node) {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node)) {
      strings.push(node.text.replace(/\s+/g, " ").trim());
    }
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(path, read(path), ts.ScriptTarget.Latest));
  return strings;
}

/** The strings that stand under any of these keys, at any depth. */
function stringsUnder(keys, tree) {
  if (typeof tree !== "object") return [];
  return Object.entries(tree).flatMap(([key, value]) => [
    ...(keys.includes(key) ? [value].flat().filter((each) => typeof each === "string") : []),
    ...stringsUnder(keys, value),
  ]);
}

/** Every label is a pattern. A plain one must be known whole, and any other by each of its phrases. */
function isKnown(label, known) {
  if (/^[\p{L}’ -]+$/u.test(label)) return known.includes(label);
  const phrases = label.replace(/\$\{.*?\}|\\./g, "|").match(/\p{L}+(?:[’ ]\p{L}+)*/gu) ?? [];
  return phrases.every((phrase) => {
    const words = new RegExp(`\\b${phrase}\\b`);
    return known.some((text) => words.test(text));
  });
}

const SOURCES = ["app", "packages"].flatMap((folder) => filesIn(folder, /(?<!\.test)\.tsx?$/));
const SHOWN = [...SOURCES.flatMap(stringsIn), ...SYSTEM_LABELS, PAGE_TEXT, ...SPEECH_SENTENCES];
const TEST_IDS = SOURCES.flatMap((path) => read(path).match(/(?<=testID=")[^"]+/g) ?? []);

test("a label that the app does not show is caught, plain or in a pattern", () => {
  expect(isKnown("Nothing captured", SHOWN)).toBe(false);
  expect(isKnown(".*Voice memo.*Finished up", SHOWN)).toBe(false);
});

describe.each(filesIn(".maestro", /\.yaml$/))("%s", (path) => {
  const documents = parseAllDocuments(read(path));
  const [header, commands] = documents.map((document) => document.toJS());

  test("parses, and names this app and files that exist", () => {
    expect(documents.map(({ errors }) => errors)).toEqual([[], []]);
    expect(header.appId).toBe(config.android.package);
    expect(header.appId).toBe(config.ios.bundleIdentifier);
    expect(commands).toBeInstanceOf(Array);
    const files = stringsUnder(["runFlow", "file", "addMedia"], commands);
    expect(files.filter((file) => !existsSync(join(dirname(path), file)))).toEqual([]);
  });

  test("looks only for what the app shows, the flow types or the system says", () => {
    const known = [...SHOWN, ...stringsUnder(["inputText", "NOTE", "QUERY"], commands)];
    const labels = stringsUnder(LABEL_KEYS, commands);
    expect(labels.filter((label) => !isKnown(label, known))).toEqual([]);
    expect(stringsUnder(["id"], commands).filter((id) => !TEST_IDS.includes(id))).toEqual([]);
  });
});
