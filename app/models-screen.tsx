import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { ModelCard } from "@/packages/components/models/model-card";
import { RecordingBar } from "@/packages/components/recorder/recording-bar";
import { Column, Page, TopBar } from "@/packages/components/ui/page";
import { FailedState, LoadingState } from "@/packages/components/ui/states";
import { Text } from "@/packages/components/ui/text";
import { useIsOnline, useShelf } from "@/packages/hooks/use-models";
import { obstacleTo } from "@/packages/lib/models/shelf";
import { formatBytes } from "@/packages/lib/text/format";

export function ModelsScreen(): ReactNode {
  const { value: shelf, error, reload } = useShelf();
  const isOnline = useIsOnline();

  return (
    <Page>
      <TopBar
        title="Models"
        subtitle={shelf && `${formatBytes(shelf.freeBytes)} free on this device`}
      />
      {shelf ? (
        // Focusable, so that a keyboard can scroll it while every button is disabled.
        <ScrollView tabIndex={0}>
          <Column className="gap-3 px-5 pb-8">
            <Text tone="soft" className="pb-1">
              A model polishes and translates on this device. Downloading one is all that Wrenkeep
              uses the internet for, and is best done on Wi-Fi.
            </Text>
            {shelf.models.map((model) => (
              <ModelCard
                key={model.id}
                model={model}
                obstacle={obstacleTo(model, shelf)}
                isOnline={isOnline}
              />
            ))}
          </Column>
        </ScrollView>
      ) : error ? (
        <FailedState heading="Couldn’t list the models" reason={error} onRetry={reload} />
      ) : (
        <LoadingState />
      )}
      <RecordingBar />
    </Page>
  );
}
