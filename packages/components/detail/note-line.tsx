import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as Span, View } from "react-native";

import { attempt } from "@/packages/hooks/toast";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { tickItem } from "@/packages/lib/memories/checklist";
import { findMarks } from "@/packages/lib/search/marks";
import { isTicked, parseSpans, type Block, type SpanStyle } from "@/packages/lib/text/markdown";

import { Icon } from "../ui/icon";
import { Marked } from "../ui/marked";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";
import type { NoteRow } from "./note-rows";

const SPAN_CLASSES: Record<SpanStyle, string> = {
  plain: "",
  bold: "font-semibold",
  italic: "font-slanted",
  code: "bg-soft/12",
  struck: "line-through",
};

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08FF]/u;
const INDENT_PER_SPACE = 10;
const DEEPEST_INDENT = 80;

interface Props extends NoteRow {
  query: string;
}

function Task({ block, item, children }: Omit<Props, "query"> & { children: ReactNode }) {
  const notebook = useNotebook();
  const isDone = item?.done ?? isTicked(block);
  return (
    <Touchable
      role="checkbox"
      label={block.text || "Empty item"}
      aria-checked={isDone}
      disabled={!item}
      haptic="light"
      className={cx("flex-1 gap-3 py-[9px]", rowOf(block))}
      onPress={() => item && attempt(tickItem(notebook, item, !isDone))}
    >
      <Icon
        name={isDone ? "check-box" : "check-box-outline-blank"}
        size={26}
        tone={isDone ? "good" : "edge"}
      />
      <Text
        variant="reading"
        tone={isDone ? "soft" : "ink"}
        className={cx(alignmentOf(block), isDone && "line-through")}
      >
        {children}
      </Text>
    </Touchable>
  );
}

function rowOf({ text }: Block): string {
  return STARTS_RIGHT_TO_LEFT.test(text) ? "flex-row-reverse" : "flex-row";
}

// Android would align Arabic and Hebrew to the left.
function alignmentOf({ text }: Block): string {
  return STARTS_RIGHT_TO_LEFT.test(text) ? "flex-1 text-right" : "flex-1";
}

export function NoteLine({ block, item, spans, query }: Props): ReactNode {
  const { kind, marker, text } = block;
  if (kind === "paragraph" && text.trim() === "") return <View className="h-3" />;

  const words = (spans ?? parseSpans(text)).map((span, place) => (
    <Span key={place} className={SPAN_CLASSES[span.style]}>
      <Marked text={span.text} marks={findMarks(span.text, query)} />
    </Span>
  ));
  const indent = (marker.length - marker.trimStart().length) * INDENT_PER_SPACE;
  const indentedSide = STARTS_RIGHT_TO_LEFT.test(text) ? "marginEnd" : "marginStart";

  return (
    <View
      className={cx("gap-3", rowOf(block))}
      style={{ [indentedSide]: Math.min(indent, DEEPEST_INDENT) }}
    >
      {kind === "quote" && <View className="w-1 bg-line" />}
      {(kind === "bullet" || kind === "numbered") && (
        <Text variant="reading" tone="soft" className="min-w-[26px] text-center">
          {kind === "bullet" ? "•" : marker.trim()}
        </Text>
      )}
      {kind === "task" ? (
        <Task block={block} item={item}>
          {words}
        </Task>
      ) : kind === "heading" ? (
        <Text
          selectable
          role="heading"
          variant="title"
          className={cx("pb-1 pt-2", alignmentOf(block))}
        >
          {words}
        </Text>
      ) : (
        <Text selectable variant="reading" className={alignmentOf(block)}>
          {words}
        </Text>
      )}
    </View>
  );
}
