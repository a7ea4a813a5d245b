import { headlineOf, TYPE_NAMES } from "../memories/cards";
import { withTicks } from "../memories/checklist";
import { previewOf } from "../memories/preview";
import { safeFileName } from "../text/file-name";
import { formatDuration, languageName } from "../text/format";
import type { ArchivedMemory } from "./format";
import { isoStamp } from "./stamp";

type Version = ArchivedMemory["versions"][number];

const VERSION_NAMES = { original: "Original", edit: "Edited", polish: "Polished" };

function headlineFor({ type, title, versions, asset }: ArchivedMemory): string {
  const preview = previewOf(versions.find(({ isShown }) => isShown)?.text ?? "");
  return headlineOf({ type, title, preview, originalName: asset?.originalName }).headline;
}

/** A path that is not among `taken` even where case and composition are ignored; it is added there. */
export function claimMarkdownPath(memory: ArchivedMemory, taken: Set<string>): string {
  const { year, day, time } = isoStamp(memory);
  const name = safeFileName(`${headlineFor(memory).replace(/\p{Cs}|\p{Cn}/gu, "")}.md`);
  const start = `memories/${year}/${day} ${time.slice(0, 5).replace(":", ".")}`;
  const loosely = `${start} ${name}`.normalize("NFKD").toUpperCase();
  if (taken.has(loosely)) return `${start} ${memory.id}.md`;
  taken.add(loosely);
  return `${start} ${name}`;
}

function textOf({ id, sentences, checklist }: ArchivedMemory, version?: Version): string {
  if (sentences.length > 0 && (!version || version.kind === "original")) {
    return sentences
      .map(({ startMs, text }) => `[${formatDuration(startMs)}] ${text}`)
      .join("\n\n");
  }
  const items = checklist.map((item, position) => ({ ...item, position, id: "", memoryId: id }));
  return version ? withTicks(version, items) : "";
}

/** The memory for reading in any editor: front matter, its file, the shown version, then the others. */
export function toMarkdown(memory: ArchivedMemory): string {
  const { type, title, asset, versions, tags, notice } = memory;
  const { day, time, offset } = isoStamp(memory);
  // JSON's strings and arrays are YAML too, so no title or tag can break out of its line.
  const frontMatter = Object.entries({
    date: `${day}T${time}${offset}`,
    type: TYPE_NAMES[type],
    file: asset?.originalName,
    tags: tags.map(({ name }) => name),
  }).flatMap(([name, value]) => (value ? `${name}: ${JSON.stringify(value)}` : []));

  const shown = versions.find(({ isShown }) => isShown);
  const others = versions
    .filter((version) => version !== shown)
    .flatMap((version) => {
      const { kind, language } = version;
      const name = kind === "translation" ? languageName(language) : VERSION_NAMES[kind];
      return ["---", `## ${name}`, textOf(memory, version)];
    });

  const blocks = [
    ["---", ...frontMatter, "---"].join("\n"),
    title && `# ${title}`,
    asset?.file && `${type === "photo" ? "!" : ""}[${TYPE_NAMES[type]}](../../${asset.file})`,
    notice,
    textOf(memory, shown),
    ...others,
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}
