import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { measures } from "@/packages/constants/theme";
import { findMarks } from "@/packages/lib/search/marks";

import { Marked } from "../ui/marked";
import { Text } from "../ui/text";

const BAR_BUTTONS_WIDTH = 196;
const BAR_LINES = 2;
const LETTER_WIDTH = 9;

/** Spells out a title that is too long for the top bar. */
export function WholeTitle({ title, query = "" }: { title: string; query?: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, measures.column) - BAR_BUTTONS_WIDTH) * BAR_LINES;
  if (title.length * LETTER_WIDTH * fontScale <= room) return null;
  return (
    <Text selectable variant="title">
      <Marked text={title} marks={findMarks(title, query)} />
    </Text>
  );
}
