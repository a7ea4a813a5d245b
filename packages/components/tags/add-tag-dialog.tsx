import { useRef, useState, type ReactNode } from "react";
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  ScrollView,
  View,
  type TextInput,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLive } from "@/packages/hooks/use-live";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { explain } from "@/packages/lib/errors";
import { addTag, suggestTags } from "@/packages/lib/tagging/tags";

import { Button } from "../ui/button";
import { Chip } from "../ui/chip";
import { Field } from "../ui/field";
import { IconButton } from "../ui/icon-button";
import { Backdrop, Overlay } from "../ui/overlay";
import { Text } from "../ui/text";

interface Props {
  memoryId: string;
  onClose(): void;
}

const TITLE = "Add a tag";

/** Commas part tags. With no name at all, an empty one gets the usual refusal. */
function namesIn(typed: string): string[] {
  const names = typed.split(/[,،、，]/).filter((part) => part.trim());
  return names.length > 0 ? names : [""];
}

/** Hangs from the top of the screen, where the keyboard covers neither the field nor its suggestions. */
export function AddTagDialog({ memoryId, onClose }: Props): ReactNode {
  const notebook = useNotebook();
  const { top } = useSafeAreaInsets();
  const field = useRef<TextInput>(null);
  const [{ typed, error }, setInput] = useState<{ typed: string; error?: string }>({ typed: "" });
  const { value: suggestions = [] } = useLive((core) => suggestTags(core, memoryId, typed), {
    topics: [],
    key: typed,
  });

  async function addEach(names: string[]): Promise<void> {
    for (const name of names) await addTag(notebook, memoryId, name);
  }

  const add = (names: string[]) =>
    addEach(names).then(onClose, (refusal: unknown) => {
      setInput({ typed, error: explain(refusal) });
      // On a phone, an alert's role alone is silent.
      AccessibilityInfo.announceForAccessibility(explain(refusal));
    });

  return (
    <Overlay
      transparent
      aria-label={TITLE}
      // Android raises no keyboard for a field that takes the focus before its dialog shows.
      onShow={() => field.current?.focus()}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 items-center px-3 pt-3 wide:pt-24">
        <View
          className="z-10 mb-3 w-full max-w-md shrink rounded-2xl border border-line bg-page pb-3"
          style={{ marginTop: top }}
        >
          <View className="flex-row items-center justify-between py-1 pl-4 pr-1">
            <Text role="heading" variant="title">
              {TITLE}
            </Text>
            <IconButton label="Close" icon="close" variant="plain" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="gap-1 px-4">
            <View className="flex-row gap-2">
              <Field
                ref={field}
                label="Tag name"
                icon="sell"
                className="flex-1"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="done"
                submitBehavior="submit"
                value={typed}
                onChangeText={(text) => setInput({ typed: text })}
                onSubmitEditing={() => add(namesIn(typed))}
              />
              <Button label="Add" haptic="light" onPress={() => add(namesIn(typed))} />
            </View>
            {error !== undefined && (
              <Text role="alert" variant="meta" tone="danger">
                {error}
              </Text>
            )}
            <View className="flex-row flex-wrap gap-x-2">
              {suggestions.map((name) => (
                <Chip key={name} label={name} onPress={() => add([name])} />
              ))}
            </View>
          </ScrollView>
        </View>
        <Backdrop disabled={typed !== ""} onPress={onClose} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}
