import type { ReactNode } from "react";

export function ImportProgress(): ReactNode {
  return null;
}
