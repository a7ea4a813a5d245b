import { choose, confirm, type Option } from "@/packages/hooks/dialog";
import { localMoment } from "@/packages/lib/capture/new-memory";
import type { Core } from "@/packages/lib/core";
import type { VersionSummary } from "@/packages/lib/memories/detail";
import { deleteVersion, showVersion } from "@/packages/lib/memories/versions";
import { formatMoment } from "@/packages/lib/text/dates";
import { languageName } from "@/packages/lib/text/format";

const LOOKS = {
  original: { name: "Original", icon: "notes", tone: "soft" },
  edit: { name: "Your edit", icon: "edit", tone: "accent" },
  polish: { name: "Polished", icon: "auto-awesome", tone: "ai" },
  translation: { name: "translation", icon: "translate", tone: "ai" },
} as const;

type Described = Required<Omit<Option<VersionSummary>, "isChosen">>;

/** What a version is, and when and by which model it was written. */
export function describeVersion({ device }: Core, version: VersionSummary): Described {
  const { name, icon, tone } = LOOKS[version.kind];
  const label = version.kind === "translation" ? `${languageName(version.language)} ${name}` : name;
  const author = device.models.catalog.find(({ id }) => id === version.modelId)?.name;
  const moment = formatMoment(localMoment(device.system, version.createdAt));
  return { value: version, label, hint: author ? `${moment} · ${author}` : moment, icon, tone };
}

async function offerDeletion(core: Core, versions: VersionSummary[]): Promise<void> {
  const options = versions
    .filter(({ kind }) => kind !== "original")
    .map((version) => describeVersion(core, version));
  const version =
    options.length === 1 ? options[0].value : await choose({ title: "Delete which?", options });
  if (!version) return;
  const { label, hint } = describeVersion(core, version);
  const isSure = await confirm({
    title: "Delete this version?",
    message: `${label} (${hint}) will be erased. The other versions stay.`,
    action: "Delete",
  });
  if (isSure) await deleteVersion(core, version);
}

export async function openVersionMenu(core: Core, versions: VersionSummary[]): Promise<void> {
  const chosen = await choose<VersionSummary | "delete">({
    title: "Versions",
    options: [
      ...versions.map((each) => ({ ...describeVersion(core, each), isChosen: each.isShown })),
      { value: "delete", label: "Delete a version…", icon: "delete", tone: "danger" },
    ],
  });
  if (chosen === "delete") await offerDeletion(core, versions);
  else if (chosen) await showVersion(core, chosen);
}
