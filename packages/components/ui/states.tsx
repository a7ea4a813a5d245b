import { useEffect, useState, type ReactNode } from "react";
import { ActivityIndicator, ScrollView, View } from "react-native";

import type { Tone } from "@/packages/constants/theme";
import { usePalette } from "@/packages/hooks/use-palette";
import type { IconName } from "@/packages/types/icon";

import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

// Most reads finish sooner, and a spinner that flashes reads as a flicker.
const SPINNER_DELAY_MS = 200;

interface EmptyProps {
  icon: IconName;
  heading: string;
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, heading, hint, children }: EmptyProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-5 py-8"
    >
      <Icon name={icon} size={64} tone="soft" />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {heading}
      </Text>
      <Text tone="soft" className="mb-4 max-w-80 text-center">
        {hint}
      </Text>
      {children}
    </ScrollView>
  );
}

interface FailedProps {
  heading: string;
  reason: string;
  onRetry(): void;
}

export function FailedState({ heading, reason, onRetry }: FailedProps): ReactNode {
  return (
    <EmptyState icon="error" heading={heading} hint={reason}>
      <Button pill label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

export function Spinner({ label, tone = "accent" }: { label: string; tone?: Tone }): ReactNode {
  return <ActivityIndicator aria-label={label} color={usePalette()[tone]} />;
}

export function LoadingState(): ReactNode {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="flex-1 items-center justify-center">
      {isSlow && <Spinner label="Loading" />}
    </View>
  );
}
