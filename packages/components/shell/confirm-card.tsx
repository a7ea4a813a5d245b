import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { Confirmation, Dialog } from "@/packages/hooks/dialog";

import { Button } from "../ui/button";
import { Field } from "../ui/field";
import { Text } from "../ui/text";

interface Props {
  confirmation: Confirmation;
  onAnswer: Dialog["answer"];
}

export function ConfirmCard({ confirmation, onAnswer }: Props): ReactNode {
  const {
    title,
    message,
    action,
    cancel = "Cancel",
    tone = "danger",
    typeToConfirm,
  } = confirmation;
  const [typed, setTyped] = useState("");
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
          autoFocus
          label={`Type ${typeToConfirm} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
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
          disabled={typed.trim() !== (typeToConfirm ?? "")}
          onPress={() => onAnswer(0)}
        />
      </View>
    </ScrollView>
  );
}
