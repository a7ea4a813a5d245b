import { LANGUAGES } from "@/packages/constants/languages";

// Recognisers still use some older codes.
const SAME_AS: Partial<Record<string, string>> = { cmn: "zh", iw: "he", in: "id", no: "nb" };

function partsOf(tag: string): { code: string; region?: string } {
  const [code, ...rest] = tag.split(/[-_]/);
  return {
    code: SAME_AS[code] ?? code,
    region: rest.find((part) => /^([A-Z]{2}|\d{3})$/.test(part)),
  };
}

/** The engine's locale for a language: of the same region, else of the usual one, else any. */
export function closestLocale(language: string, locales: string[]): string | undefined {
  const { code } = partsOf(language);
  const usual = LANGUAGES.find((known) => known.code === code)?.locale ?? language;
  const spoken = locales.filter((locale) => partsOf(locale).code === code);
  const inRegionOf = (tag: string) =>
    spoken.find((locale) => partsOf(locale).region === partsOf(tag).region);
  return inRegionOf(language) ?? inRegionOf(usual) ?? spoken.at(0);
}
