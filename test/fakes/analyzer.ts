import type { Analyzer } from "@/packages/types/analyzer";

export function createFakeAnalyzer(): Analyzer {
  return {};
}
