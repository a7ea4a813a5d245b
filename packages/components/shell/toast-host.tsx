import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToast } from "@/packages/hooks/toast";

import { Text } from "../ui/text";

const readingTimeMs = (message: string) => 2500 + 45 * message.length;

/** Sits at the top, where no keyboard can cover it. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      readingTimeMs(toast.message),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-5 mt-4 items-center" style={{ top }}>
      <View role="alert" className="max-w-md rounded-xl bg-ink px-4 py-3">
        <Text tone="onfill">{toast.message}</Text>
      </View>
    </View>
  );
}
