import { useEffect, useState } from "react";

import { SEARCH_DEBOUNCE_MS } from "@/packages/constants/limits";
import { searchMemories, type SearchHit } from "@/packages/lib/search/search";

import { useLive, type Live } from "./use-live";

/** Hits, with the query that they answer. */
export interface SearchResults {
  query: string;
  hits: SearchHit[];
}

/** Searches once typing pauses, and again whenever the notebook changes. */
export function useSearch(typed: string): Live<SearchResults> {
  const wanted = typed.trim();
  const [query, setQuery] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(wanted), wanted ? SEARCH_DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted]);

  return useLive(async (notebook) => ({ query, hits: await searchMemories(notebook, query) }), {
    topics: ["memories", "transcript", "tags"],
    key: query,
  });
}
