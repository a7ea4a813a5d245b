import { create } from "zustand";

import { explain } from "@/packages/lib/errors";

export const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
}

/** Waits for an action and says whether it worked. If it did not, a toast tells the owner why. */
export async function attempt(action: Promise<unknown>): Promise<boolean> {
  try {
    await action;
    return true;
  } catch (error) {
    showToast(explain(error));
    return false;
  }
}
