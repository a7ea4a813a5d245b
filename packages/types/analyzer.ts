import type { EntityKind } from "./model";

export interface Entity {
  kind: EntityKind;
  name: string;
}

interface Analysis {
  /** The most telling first, as are the entities. */
  tags: string[];
  entities: Entity[];
  /** From -1 to 1. Null where the engine cannot score the language. */
  sentimentScore: number | null;
}

/** What the notebook knows that the text alone does not say. */
export interface AnalysisHints {
  /** A BCP 47 tag, for text too short to tell. */
  likelyLanguage?: string;
  knownNames?: Entity[];
  /** Tags that the owner has added or removed, which take none of the five places. */
  settledTags?: string[];
}

export interface Analyzer {
  /** The text may hold a note's markup. */
  tag(text: string, hints?: AnalysisHints): Promise<Analysis>;
}

export interface Mention extends Entity {
  /** Its capital may only mark the start of a sentence or a title. */
  isGuess: boolean;
}

export interface SentenceReading {
  names: Mention[];
  /** Singular and spelled as tags, once for each time seen. */
  nouns: string[];
  sentimentScore: number | null;
}

/** The part of an analyzer that differs between platforms. English is "en", with no region. */
export interface LanguageEngine {
  /** Null where there is too little to tell. */
  languageOf(text: string): Promise<string | null>;
  /** One reading for each sentence. */
  read(sentences: string[], language: string): Promise<SentenceReading[]>;
}
