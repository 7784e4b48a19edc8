import Feather from "@expo/vector-icons/Feather";
import type { ComponentProps, ReactNode } from "react";

import { colors } from "@/constants/theme";

export type IconName = ComponentProps<typeof Feather>["name"];

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always decoration: the control around it carries the name. */
export default function Icon({ name, color = colors.navy, size = 20 }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} color={color} size={size} />;
}
