// The stand-in follows expo-file-system's Kotlin, and joins paths with the library's own code.
import { mkdir } from "@dr.pogodin/react-native-fs";
import { expect, test, vi } from "vitest";

import { openPhoneFiles } from "./files";

const { sizes, PIPE } = vi.hoisted(() => ({ sizes: new Map(), PIPE: "content://cloud/1" }));

vi.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/Documents",
  mkdir: vi.fn(),
  copyFile: async (from, to) => void sizes.set(to, sizes.get(from)),
}));

vi.mock("expo-file-system", async () => {
  const { PathUtilities } = await import("@/node_modules/expo-file-system/src/pathUtilities");
  class File {
    parentDirectory = { create() {} };
    constructor(...parts) {
      this.uri = PathUtilities.join(...parts);
    }
    get path() {
      if (/[^\w\-!.~'()*,;:$&+=/@%]/.test(this.uri)) throw new Error("Illegal character in path");
      return decodeURIComponent(this.uri);
    }
    get exists() {
      return sizes.has(this.path);
    }
    get size() {
      return sizes.get(this.path);
    }
    async copy(to) {
      sizes.set(to.path, this.uri === PIPE ? 0 : this.size);
    }
  }
  return { File, Paths: { join: PathUtilities.join, document: { uri: "file:///Documents/" } } };
});

test("the document directory is left out of iCloud backup at every launch", async () => {
  await openPhoneFiles();
  expect(mkdir).toHaveBeenCalledWith("/Documents", { NSURLIsExcludedFromBackupKey: true });
});

test.each(["Report [final] 2^8.pdf", "100% of %5B #1?.md", "{a|b} `c` & ü 🐦.md"])(
  "a file can be named %s",
  async (name) => {
    const files = await openPhoneFiles();
    sizes.set("file:///picked", 7);
    await files.copyIn("file:///picked", `shared/${name}`);
    expect(sizes.get(`file:///Documents/shared/${name}`)).toBe(7);
  },
);

test("a file that its provider streams is copied whole", async () => {
  const files = await openPhoneFiles();
  sizes.set(PIPE, 5000);
  await files.copyIn(PIPE, "media/a b");
  expect(await files.sizeOf("media/a b")).toBe(5000);
});
