import { createContext, use } from "react";

import type { Notebook } from "@/packages/lib/notebook";

export const NotebookContext = createContext<Notebook | null>(null);

export function useNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error("The notebook is not open yet.");
  return notebook;
}
