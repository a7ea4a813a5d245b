import { showToast } from "@/packages/hooks/toast";
import { createPhoneSystem } from "@/packages/platform/system";
import type { FileStore } from "@/packages/types/storage";
import type { System } from "@/packages/types/system";

/** The phone's own adapter, but for the three calls that a browser cannot make. */
export function createBrowserSystem(files: FileStore): System {
  return {
    ...createPhoneSystem(files),
    openSettings: async () =>
      showToast("In a browser, permissions are behind the icon beside the address."),
    async shareText(text) {
      await navigator.clipboard.writeText(text);
      showToast("Copied to the clipboard");
    },
    async shareFile({ path, name }) {
      const href = await files.uriOf(path);
      Object.assign(document.createElement("a"), { href, download: name }).click();
    },
  };
}
