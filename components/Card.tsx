import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows } from "@/constants/theme";

interface CardProps {
  children: ReactNode;
}

/** A white card with a divider between its children. */
export default function Card({ children }: CardProps): ReactNode {
  return (
    <View style={styles.card}>
      {Children.map(
        children,
        (child, index) => child && <View style={index > 0 && styles.divided}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, backgroundColor: colors.card, ...shadows.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.track },
});
