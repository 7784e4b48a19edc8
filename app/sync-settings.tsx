import { type ReactNode, useState } from "react";

import ConfirmDialog from "@/components/ConfirmDialog";
import IconTile from "@/components/IconTile";
import ListRow from "@/components/ListRow";
import Section from "@/components/Section";
import LinkDialog from "@/components/sync/LinkDialog";
import SyncSwitch from "@/components/sync/SyncSwitch";
import SyncTrouble from "@/components/sync/SyncTrouble";
import { isTrouble, statusOf } from "@/lib/sync/outcome";
import { syncText } from "@/locales/en/sync";
import { useSettingsStore } from "@/store/settings.store";
import {
  copyLinkCode,
  ensureKey,
  eraseCloudCopy,
  linkTo,
  setSyncOn,
  startNewCloudCopy,
  syncNow,
  useSyncStore,
} from "@/store/sync.store";

export default function SyncSettings(): ReactNode {
  const syncOn = useSettingsStore((settings) => settings.syncOn);
  const { key, outcome, rejected, isErasing } = useSyncStore();
  const [dialog, setDialog] = useState<"link" | "erase" | null>(null);
  const closeDialog = (): void => setDialog(null);

  return (
    <>
      <Section
        caption={syncText.section}
        footnote={rejected > 0 ? syncText.rejected(rejected) : undefined}
      >
        <SyncSwitch status={statusOf(syncOn, outcome)} onChange={setSyncOn} />
        {isTrouble(outcome) && (
          <SyncTrouble trouble={outcome} onRetry={syncNow} onStartAgain={startNewCloudCopy} />
        )}
        <ListRow
          leading={<IconTile icon="link" />}
          title={syncText.link}
          onPress={async () => (await ensureKey()) && setDialog("link")}
        />
        {key !== null && (
          <ListRow
            leading={<IconTile icon="trash-2" tone="red" />}
            title={isErasing ? syncText.erasing : syncText.erase}
            onPress={isErasing ? undefined : () => setDialog("erase")}
          />
        )}
      </Section>

      {dialog === "link" && key !== null && (
        <LinkDialog
          ownKey={key}
          isSyncOn={syncOn}
          onCopy={copyLinkCode}
          onLink={(otherKey) => {
            closeDialog();
            void linkTo(otherKey);
          }}
          onClose={closeDialog}
        />
      )}
      {dialog === "erase" && (
        <ConfirmDialog
          title={syncText.eraseTitle}
          message={syncText.eraseMessage}
          confirmLabel={syncText.eraseConfirm}
          onConfirm={() => {
            closeDialog();
            void eraseCloudCopy();
          }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
