import { LANGUAGES } from "@/packages/constants/languages";

import { sentenceRanges } from "../text/sentences";
import { countShared, wordsOf } from "./words";

// Some chat templates open the reasoning themselves, so only its end is in the answer.
const REASONING = /^[^]*<\/think(?:ing)?>|<think(?:ing)?>[^]*$/g;
const WRAPPERS = [/^```\w*\n([^]*)\n```$/, /^["“«„「]([^"“”«»„「」]*)["”»“」]$/];

/** An opening phrase, up to its colon or the end of its line. */
const LEAD = /^.{1,160}?(?::\**(?=\s)|：|(?=\n))/;
const OPENS_WITH_LABEL = /^.{1,160}?(?::\**(?=\s|$)|：)/;
const TASK =
  /\b(?:transl|tradu|revis|polish|correct|corrig|correg|proofread|rewrit|edited|improved|refined|grammar)|übersetz|korrigiert|vertaling|перевод|翻译|翻訳|번역/i;
const SMALL_TALK = new Set(
  wordsOf(
    `sure certainly absolutely okay ok of course here here's is are it you go below following the a
     your this text note version sentence result output in into to and
     ${LANGUAGES.map(({ name }) => name).join(" ")}`,
  ),
);
const REMARK =
  /^[\s*(_-]*(?:$|notes?\b|let me know|(?:i )?hope|i(?:['’]ve| have)? (?:made|fixed|corrected|kept|translated)|changes|corrections|explanation)/i;

export function splitLines(text: string): string[] {
  return (text.match(/.+/g) ?? []).map((line) => line.trim()).filter(Boolean);
}

const hasEverySentence = (answer: string, source: string) =>
  sentenceRanges(answer).length >= sentenceRanges(source).length;

/** Whether the answer's lead stands for the start of the source better than what follows it does. */
function isOwnOpening(lead: string, rest: string, source: string): boolean {
  if (splitLines(rest).length < splitLines(source).length) return true;
  if (!OPENS_WITH_LABEL.test(lead) && !hasEverySentence(rest, source)) return true;
  if (OPENS_WITH_LABEL.test(source) && !OPENS_WITH_LABEL.test(rest)) return true;
  const words = wordsOf(lead);
  const opening = (text: string) => wordsOf(text).slice(0, words.length);
  const shared = countShared(words, opening(source));
  return shared === words.length || shared > countShared(opening(rest), opening(source));
}

function withoutPreamble(answer: string, source: string): string {
  const lead = LEAD.exec(answer)?.[0];
  if (!lead) return answer;
  const rest = answer.slice(lead.length);
  const isChatter =
    wordsOf(lead).every((word) => SMALL_TALK.has(word) || TASK.test(word)) ||
    (/^ *\n/.test(rest) && TASK.test(lead));
  return isChatter && !isOwnOpening(lead, rest.trim(), source)
    ? withoutPreamble(rest.trim(), source)
    : answer;
}

function withoutRemarks(answer: string, source: string): string {
  const lines = splitLines(answer);
  const count = splitLines(source).length;
  if (lines.length <= count || !REMARK.test(lines[count])) return answer;
  const body = lines.slice(0, count).join("\n");
  const remark = wordsOf(lines.slice(count).join(" ")).slice(0, 3).join(" ");
  const isOwn = remark !== "" && wordsOf(source).join(" ").includes(remark);
  return isOwn || !hasEverySentence(body, source) ? answer : body;
}

function unwrapped(answer: string, source: string): string {
  const wrapper = WRAPPERS.find((each) => each.test(answer) && !each.test(source));
  return wrapper ? answer.replace(wrapper, "$1").trim() : answer;
}

/** An answer without what the model said around it: reasoning, preamble, quotes and remarks. */
export function withoutChatter(answer: string, source: string): string {
  const spoken = answer.replace(REASONING, "");
  const [, note = spoken] = /<note>([^]*)<\/note>/.exec(spoken) ?? [];
  return [unwrapped, withoutPreamble, withoutRemarks, unwrapped].reduce(
    (text, strip) => strip(text, source),
    note.replace(/<\/?note>/g, "").trim(),
  );
}
