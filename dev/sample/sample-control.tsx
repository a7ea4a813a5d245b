import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/packages/components/ui/button";
import { attempt } from "@/packages/hooks/toast";
import { useLive } from "@/packages/hooks/use-live";
import { useNotebook } from "@/packages/hooks/use-notebook";

import { loadSample } from "./load-sample";

/** A strip above the app rather than a button over it, so it covers nothing on any screen. */
export function SampleControl(): ReactNode {
  const notebook = useNotebook();
  const [isLoading, setLoading] = useState(false);
  const { value: isEmpty } = useLive(
    async ({ db }) => !(await db.first("SELECT 1 FROM memories LIMIT 1")),
    { topics: ["memories"] },
  );
  if (!isEmpty && !isLoading) return null;

  async function load(): Promise<void> {
    setLoading(true);
    await attempt(loadSample(notebook));
    setLoading(false);
  }

  return (
    <View className="order-first border-b border-line bg-panel">
      <Button
        label={isLoading ? "Loading the sample…" : "Load sample notebook"}
        icon="auto-stories"
        variant="plain"
        disabled={isLoading}
        onPress={load}
      />
    </View>
  );
}
