import { expect, test } from "vitest";

import { safeFileName } from "./file-name";
import { formatBytes, formatDuration } from "./format";

test("durations", () => {
  expect([0, 7999, 760_000, 3_723_000].map(formatDuration)).toEqual([
    "0:00",
    "0:07",
    "12:40",
    "1:02:03",
  ]);
});

test("sizes", () => {
  expect([0, 999, 532_517_120, 1_117_320_736].map(formatBytes)).toEqual([
    "0 B",
    "999 B",
    "533 MB",
    "1.1 GB",
  ]);
});

test.each([
  ["plan #2 100%.pdf", "plan #2 100%.pdf"],
  ["../a/b: c?.txt", "a b  c.txt"],
  ["..", "Untitled"],
  [`${"🐦".repeat(300)}.m4a`, `${"🐦".repeat(56)}.m4a`],
  ["Met Anna in Porto..md", "Met Anna in Porto.md"],
])("the file name for %s", (name, safe) => expect(safeFileName(name)).toBe(safe));
