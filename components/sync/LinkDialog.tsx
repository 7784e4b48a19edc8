import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import Dialog from "@/components/Dialog";
import Field from "@/components/Field";
import { layout, spacing } from "@/constants/theme";
import { formatLinkCode, parseLinkCode } from "@/lib/sync/link-code";
import { commonText } from "@/locales/en/common";
import { syncText } from "@/locales/en/sync";

import OwnCode from "./OwnCode";

interface LinkDialogProps {
  ownKey: string;
  isSyncOn: boolean;
  onCopy: (code: string) => Promise<boolean>;
  onLink: (key: string) => void;
  onClose: () => void;
}

export default function LinkDialog({
  ownKey,
  isSyncOn,
  onCopy,
  onLink,
  onClose,
}: LinkDialogProps): ReactNode {
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  // Fixed at opening, so that the buttons do not move when copying turns sync on.
  const [help] = useState(
    isSyncOn ? syncText.linkHelp : `${syncText.linkHelp} ${syncText.linkTurnsSyncOn}`,
  );

  function submit(): void {
    const parsed = parseLinkCode(typed);
    if ("problem" in parsed) setError(syncText.codeProblems[parsed.problem]);
    else if (parsed.key === ownKey) setError(syncText.codeProblems.own);
    else onLink(parsed.key);
  }

  return (
    <Dialog title={syncText.link} message={help} onDismiss={onClose}>
      <OwnCode code={formatLinkCode(ownKey)} onCopy={onCopy} />
      <Field
        label={syncText.otherCode}
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.actions}>
        <Button
          label={commonText.close}
          variant="secondary"
          onPress={onClose}
          style={layout.fill}
        />
        <Button label={syncText.join} onPress={submit} style={layout.fill} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
});
