import { useRef, type ReactNode } from "react";
import { KeyboardAvoidingView, Platform, type TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDialog } from "@/packages/hooks/dialog";

import { Backdrop, Overlay } from "../ui/overlay";
import { ChoiceSheet } from "./choice-sheet";
import { ConfirmCard } from "./confirm-card";

export function DialogHost(): ReactNode {
  const { dialog, isOpen } = useDialog();
  const sendAnswer = useRef<() => void>(undefined);
  const field = useRef<TextInput>(null);
  const { left, right } = useSafeAreaInsets();
  if (!dialog) return null;
  const { id, question, answer } = dialog;

  function close(choice: number | null): void {
    useDialog.setState({ isOpen: false });
    // iOS cannot present a picker or another dialog until this one has gone.
    if (Platform.OS === "ios") sendAnswer.current = () => answer(choice);
    else answer(choice);
  }

  return (
    <Overlay
      transparent
      aria-label={question.title}
      visible={isOpen}
      // Android raises no keyboard for a field that takes the focus before its dialog shows.
      onShow={() => field.current?.focus()}
      onRequestClose={() => close(null)}
      onDismiss={() => sendAnswer.current?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 items-center justify-center"
        style={{ paddingLeft: left, paddingRight: right }}
      >
        {"options" in question ? (
          <ChoiceSheet choice={question} onAnswer={close} />
        ) : (
          <ConfirmCard key={id} confirmation={question} field={field} onAnswer={close} />
        )}
        <Backdrop onPress={() => close(null)} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}
