import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from "@react-navigation/native";

export type Routes = {
  Draw: undefined;
  Editor: undefined;
  Suggestions: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = BottomTabScreenProps<Routes, Name>;

/** An action for `navigation.dispatch`. Plain navigation would leave Android's back a way to return. */
export function backToDraw(state: NavigationState): NavigationAction {
  return CommonActions.reset({
    ...state,
    index: 0,
    history: [{ type: "route", key: state.routes[0]?.key }],
  });
}
