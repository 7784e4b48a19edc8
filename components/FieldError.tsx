import type { ReactNode } from "react";
import { type StyleProp, Text, type TextStyle } from "react-native";

import { typography } from "@/constants/theme";

import { useAnnouncement } from "./useAnnouncement";

interface FieldErrorProps {
  message: string;
  style?: StyleProp<TextStyle>;
}

export default function FieldError({ message, style }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" style={[typography.error, style]}>
      {message}
    </Text>
  );
}
