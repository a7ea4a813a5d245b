import type { ReactNode } from "react";

export function SampleControl(): ReactNode {
  return null;
}
