import { LANGUAGES } from "@/packages/constants/languages";

import { choose } from "./dialog";

export function chooseLanguage(
  title: string,
  currentTag: string,
): Promise<(typeof LANGUAGES)[number] | undefined> {
  const options = LANGUAGES.map((value) => ({
    value,
    label: value.name,
    isChosen: value.code === currentTag.split("-")[0],
  }));
  return choose({
    title,
    options: options.sort((a, b) => Number(b.isChosen) - Number(a.isChosen)),
  });
}
