import type { Analyzer } from "@/packages/types/analyzer";

export function createBrowserAnalyzer(): Analyzer {
  return {};
}
