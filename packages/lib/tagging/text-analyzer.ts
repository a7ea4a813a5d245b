import type { Analyzer } from "@/packages/types/analyzer";

export function createTextAnalyzer(): Analyzer {
  return {};
}
