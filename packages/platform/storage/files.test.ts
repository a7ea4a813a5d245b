import { mkdir } from "@dr.pogodin/react-native-fs";
import { expect, test, vi } from "vitest";

import { openPhoneFiles } from "./files";

vi.mock("@dr.pogodin/react-native-fs", () => ({
  DocumentDirectoryPath: "/Documents",
  mkdir: vi.fn(),
}));
vi.mock("expo-file-system", () => ({}));

test("the document directory is left out of iCloud backup at every launch", async () => {
  await openPhoneFiles();
  expect(mkdir).toHaveBeenCalledWith("/Documents", { NSURLIsExcludedFromBackupKey: true });
});
