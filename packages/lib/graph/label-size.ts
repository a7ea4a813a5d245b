/** Each size of label: its font size and the height of its box. */
const SIZES = { large: { font: 14, height: 20 }, small: { font: 11, height: 15 } };

export type LabelSize = keyof typeof SIZES;

export const MAX_LABEL_FONT_SCALE = 1.5;

const MAX_EMS = 12;
const PADDING = 8;

// Generous widths in ems. Text that is wider still gets an ellipsis, and never leaves its box.
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ijlI .,:;'’!|]/, 0.29],
  [/[frt()/-]/, 0.42],
  [/[mwMW@%æœжмшщыюфЖМШЩЫЮФ…—]/, 0.96],
  [/\p{Lu}/u, 0.74],
  [/[\u0000-\u024f]/, 0.62],
  [/[\u0250-\u07ff\u0e00-\u0eff\u1e00-\u206f]/, 0.68],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const WIDE = 1.05;

const knownWidths = new Map<string, number>();

function widthOf(character: string): number {
  const width =
    knownWidths.get(character) ?? WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDE;
  knownWidths.set(character, width);
  return width;
}

/** The box that a label is given. It is worked out, since measuring text would take a render. */
export function measureLabel(
  text: string,
  size: LabelSize,
  fontScale: number,
): { width: number; height: number } {
  let ems = 0;
  for (const character of text) {
    ems += widthOf(character);
    if (ems >= MAX_EMS) break;
  }
  const { font, height } = SIZES[size];
  const growth = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  return {
    width: Math.ceil(Math.min(ems, MAX_EMS) * font * growth) + PADDING,
    height: Math.ceil(height * growth),
  };
}
