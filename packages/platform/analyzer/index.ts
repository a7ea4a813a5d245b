import { Platform } from "react-native";

import { requireLanguageModule } from "@/modules/wrenkeep-engines/src/language";
import { createAnalyzer } from "@/packages/lib/tagging/analyzer";
import { createTextAnalyzer } from "@/packages/lib/tagging/text-analyzer";
import type { Analyzer } from "@/packages/types/analyzer";

import { createAppleEngine } from "./apple-engine";

export function createPhoneAnalyzer(): Analyzer {
  return Platform.OS === "ios"
    ? createAnalyzer(createAppleEngine(requireLanguageModule()))
    : createTextAnalyzer();
}
