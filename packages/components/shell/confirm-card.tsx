import { useState, type ReactNode, type Ref } from "react";
import { ScrollView, View, type TextInput } from "react-native";

import type { Confirmation, Dialog } from "@/packages/hooks/dialog";

import { Button } from "../ui/button";
import { Field } from "../ui/field";
import { Text } from "../ui/text";

interface Props {
  confirmation: Confirmation;
  field: Ref<TextInput>;
  onAnswer: Dialog["answer"];
}

export function ConfirmCard({ confirmation, field, onAnswer }: Props): ReactNode {
  const {
    title,
    message,
    action,
    cancel = "Cancel",
    tone = "danger",
    typeToConfirm,
  } = confirmation;
  const [typed, setTyped] = useState("");
  const canConfirm = typed.trim() === (typeToConfirm ?? "");
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="z-10 w-[90%] max-w-sm grow-0 rounded-2xl border border-line bg-page"
      contentContainerClassName="gap-3 p-5"
    >
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="soft">{message}</Text>
      {typeToConfirm !== undefined && (
        <Field
          ref={field}
          label={`Type ${typeToConfirm} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => canConfirm && onAnswer(0)}
        />
      )}
      <View className="mt-2 flex-row gap-3">
        <Button
          label={cancel}
          variant="outlined"
          tone="ink"
          className="flex-1"
          onPress={() => onAnswer(null)}
        />
        <Button
          label={action}
          tone={tone}
          className="flex-1"
          disabled={!canConfirm}
          onPress={() => onAnswer(0)}
        />
      </View>
    </ScrollView>
  );
}
