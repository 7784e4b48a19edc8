import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/theme";

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side. They stack when large text leaves them no room. */
export default function ButtonRow({ children }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
