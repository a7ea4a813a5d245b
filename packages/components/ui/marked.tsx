import type { ReactNode } from "react";
import { Text } from "react-native";

import type { TextRange } from "@/packages/types/model";

/** Goes inside a `Text`, whose style it inherits. */
export function Marked({ text, marks }: { text: string; marks: TextRange[] }): ReactNode {
  return [
    ...marks.flatMap(({ start, end }, at) => [
      text.slice(at === 0 ? 0 : marks[at - 1].end, start),
      <Text key={start} testID="match" className="bg-match/25 text-ink">
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(marks.at(-1)?.end),
  ];
}
