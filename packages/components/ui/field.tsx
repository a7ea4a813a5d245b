import { cx } from "class-variance-authority";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { usePalette } from "@/packages/hooks/use-palette";
import type { IconName } from "@/packages/types/icon";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";

interface InputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

/** A text input with no box around it. */
export function Input({ label, className, ...props }: InputProps): ReactNode {
  const { soft, accent } = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={soft}
      cursorColor={accent}
      autoComplete="off"
      className={cx("text-ink outline-none", className)}
      {...props}
    />
  );
}

/** One outlined line, with a cross to clear it. */
export function Field({ icon, className, ...props }: InputProps & { icon?: IconName }): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      className={cx(
        "flex-row items-center gap-2 rounded-lg border bg-panel pl-3",
        isFocused ? "border-accent" : "border-line",
        className,
      )}
    >
      {icon && <Icon name={icon} tone="soft" />}
      <Input
        {...props}
        className="min-h-11 min-w-0 flex-1 font-normal text-[16px]"
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
      />
      {props.value !== "" && (
        <IconButton
          label="Clear"
          icon="close"
          variant="plain"
          tone="soft"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
