import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { DataSettings } from "@/packages/components/archive/data-settings";
import { Preferences } from "@/packages/components/settings/preferences";
import { Column, Page, TabTitle } from "@/packages/components/ui/page";
import { LoadingState } from "@/packages/components/ui/states";
import { Text } from "@/packages/components/ui/text";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useSettings } from "@/packages/hooks/use-settings";

export function SettingsScreen(): ReactNode {
  const { appVersion } = useNotebook().device.system;
  const [settings, changeSettings] = useSettings();
  return (
    <Page inTabs>
      <Column>
        <TabTitle title="Settings" />
      </Column>
      {settings ? (
        <ScrollView>
          <Column className="gap-6 px-5 pb-8 pt-3">
            <Preferences settings={settings} onChange={changeSettings} />
            <DataSettings />
            <Text variant="meta" tone="soft" className="text-center">
              Wrenkeep {appVersion}
            </Text>
          </Column>
        </ScrollView>
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
