import { expose } from "comlink";

import { createAnalyzer } from "@/packages/lib/tagging/analyzer";
import { englishEngine } from "@/packages/lib/tagging/english/engine";

expose(createAnalyzer(englishEngine));
