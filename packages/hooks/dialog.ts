import { create } from "zustand";

import type { Tone } from "@/packages/constants/theme";
import type { IconName } from "@/packages/types/icon";

export interface Confirmation {
  title: string;
  message: string;
  action: string;
  cancel?: string;
  tone?: "danger" | "accent";
  /** The owner must type this before the action is offered. */
  typeToConfirm?: string;
}

export interface Option<Value = unknown> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  isChosen?: boolean;
}

export interface Choice<Value = unknown> {
  title: string;
  options: Option<Value>[];
}

export interface Dialog {
  id: number;
  question: Confirmation | Choice;
  /** The place of the chosen option, 0 for a confirmation, or null when dismissed. */
  answer(choice: number | null): void;
}

export const useDialog = create<{ dialog: Dialog | null; isOpen: boolean }>(() => ({
  dialog: null,
  isOpen: false,
}));

function ask(question: Dialog["question"]): Promise<number | null> {
  const previous = useDialog.getState().dialog;
  previous?.answer(null);
  return new Promise((answer) =>
    useDialog.setState({ dialog: { id: (previous?.id ?? 0) + 1, question, answer }, isOpen: true }),
  );
}

export async function confirm(confirmation: Confirmation): Promise<boolean> {
  return (await ask(confirmation)) !== null;
}

/** Offers the options in a sheet; undefined when it is dismissed. */
export async function choose<Value>(choice: Choice<Value>): Promise<Value | undefined> {
  const place = await ask(choice);
  return place === null ? undefined : choice.options[place].value;
}
