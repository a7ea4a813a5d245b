import type { ReactNode } from "react";
import { View } from "react-native";

import { useArchive } from "@/packages/hooks/use-archive";
import { useNotebook } from "@/packages/hooks/use-notebook";
import { useSettings } from "@/packages/hooks/use-settings";
import { localMoment } from "@/packages/lib/capture/new-memory";
import { formatMoment } from "@/packages/lib/text/dates";

import { Group, Row } from "../ui/group";
import { Meter } from "../ui/meter";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { StorageFigures } from "./storage-figures";

export function DataSettings(): ReactNode {
  const { system } = useNotebook().device;
  const [settings] = useSettings();
  const { isBusy, transfer, outcome, exportAll, restore, deleteAll } = useArchive();
  const lastExport = settings?.lastExportAt
    ? `Last exported ${formatMoment(localMoment(system, settings.lastExportAt))}`
    : "Never exported";

  return (
    <>
      <Group caption="Storage">
        <StorageFigures isPaused={isBusy} />
      </Group>

      <Group caption="Backups">
        <Text tone="soft" className="px-4 pb-1 pt-3">
          Your notebook lives only on this device and is left out of cloud backups. An export is one
          zip file of all of it, which anyone who has the file can read.
        </Text>
        <Row
          label="Export"
          hint={settings ? lastExport : " "}
          icon="archive"
          disabled={isBusy}
          onPress={exportAll}
        />
        <Row
          label="Restore"
          hint="Adds what is missing, overwrites nothing"
          icon="settings-backup-restore"
          disabled={isBusy}
          onPress={restore}
        />
        <View aria-live="polite" className={(transfer ?? outcome) ? "px-4 pb-3 pt-1" : "px-4"}>
          {transfer && (
            <Notice
              tone="accent"
              icon="schedule"
              message={`${transfer.label}. Keep Wrenkeep open.`}
            >
              <Meter {...transfer} />
            </Notice>
          )}
          {outcome && (
            <Notice
              tone={outcome.hasFailed ? "danger" : "good"}
              icon={outcome.hasFailed ? "error" : "check-circle"}
              message={outcome.message}
            />
          )}
        </View>
      </Group>

      <Group caption="Start over">
        <Row
          label="Delete all data"
          hint="Erases every memory, model and setting"
          icon="delete-forever"
          tone="danger"
          disabled={isBusy}
          onPress={deleteAll}
        />
      </Group>
    </>
  );
}
