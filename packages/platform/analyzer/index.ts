import type { Analyzer } from "@/packages/types/analyzer";

export function createPhoneAnalyzer(): Analyzer {
  return {};
}
