import { useWindowDimensions } from "react-native";

/** On these phones the bars and gaps tighten, to leave the wheel its room. */
export const useIsShortScreen = (): boolean => useWindowDimensions().height < 700;
