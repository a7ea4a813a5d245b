import { GRAPH } from "./001/graph";
import { MEMORIES } from "./001/memories";
import { MODELS } from "./001/models";
import { RECORDINGS } from "./001/recordings";
import { SEARCH } from "./001/search";
import { TAGS } from "./001/tags";

/** Entry N takes a database from format N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  [MEMORIES, RECORDINGS, TAGS, SEARCH, GRAPH, MODELS].join("\n"),
];
