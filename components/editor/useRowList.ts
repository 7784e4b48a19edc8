import { useCallback, useLayoutEffect, useMemo, useRef } from "react";
import { Keyboard, type LayoutChangeEvent } from "react-native";
import type Animated from "react-native-reanimated";
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { dropIndex, edgeScrollSpeed, offsetToReveal, type RowDrag, rowTop } from "@/lib/row-drag";

const BREATHING_ROOM = 16;

const dismissKeyboard = (): void => Keyboard.dismiss();

/** What each row needs of its list. It never changes, so that rows can be memoised. */
export interface RowList {
  drag: SharedValue<RowDrag | null>;
  /** How far the row in hand is from its place. */
  offset: SharedValue<number>;
  lift: (index: number) => void;
  dragBy: (distance: number) => void;
  drop: (isCancelled: boolean) => void;
  reportHeight: (id: string, height: number) => void;
  reportFocus: (id: string | null) => void;
}

interface RowListWiring {
  list: RowList;
  scroller: AnimatedRef<Animated.ScrollView>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/** Knows where the rows are, in order to drag them and to keep the one being typed in view. */
export function useRowList(
  rowIds: string[],
  onMove: (from: number, to: number) => void,
): RowListWiring {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useScrollOffset(scroller);
  const geometry = useSharedValue({ viewport: 0, header: 0, heights: [] as number[] });
  const measured = useRef({
    viewport: 0,
    header: 0,
    rowIds,
    heights: new Map<string, number>(),
    focusedId: null as string | null,
  });
  const drag = useSharedValue<RowDrag | null>(null);
  const offset = useSharedValue(0);
  const fingerTravel = useSharedValue(0);
  const scrolledAtLift = useSharedValue(0);

  const follow = useFrameCallback(({ timeSincePreviousFrame }) => {
    const held = drag.get();
    if (!held) return;
    const { viewport, header, heights } = geometry.get();
    offset.set(fingerTravel.get() + scrolled.get() - scrolledAtLift.get());
    const to = dropIndex(heights, held.from, offset.get());
    if (to !== held.to) drag.set({ ...held, to });

    const y = header + rowTop(heights, held.from) + held.height / 2 + offset.get() - scrolled.get();
    const speed = edgeScrollSpeed(y, viewport);
    const hasRowsThatWay = speed < 0 ? to > 0 : to < heights.length - 1;
    if (speed !== 0 && hasRowsThatWay) {
      scrollTo(
        scroller,
        0,
        Math.max(0, scrolled.get() + speed * (timeSincePreviousFrame ?? 0)),
        false,
      );
    }
  }, false);
  const { setActive } = follow;

  const remeasure = useCallback(
    (changes: Partial<typeof measured.current>) => {
      const { viewport, header, rowIds, heights, focusedId } = Object.assign(
        measured.current,
        changes,
      );
      const inOrder = rowIds.map((id) => heights.get(id) ?? 0);
      geometry.set({ viewport, header, heights: inOrder });

      // The viewport shrinks when the keyboard opens, so this also keeps the row above it.
      const index = rowIds.indexOf(focusedId ?? "");
      if (index < 0 || !inOrder[index] || viewport === 0) return;
      const [top, bottom] = [header + rowTop(inOrder, index), header + rowTop(inOrder, index + 1)];
      const y = offsetToReveal(scrolled.get(), viewport, top, bottom + BREATHING_ROOM);
      if (y !== scrolled.get()) scroller.current?.scrollTo({ y, animated: false });
    },
    [geometry, scrolled, scroller],
  );

  useLayoutEffect(() => {
    drag.set(null);
    remeasure({ rowIds });
  }, [rowIds, drag, remeasure]);

  const list = useMemo<RowList>(
    () => ({
      drag,
      offset,
      lift(index) {
        "worklet";
        offset.set(0);
        fingerTravel.set(0);
        scrolledAtLift.set(scrolled.get());
        drag.set({ from: index, to: index, height: geometry.get().heights[index] ?? 0 });
        scheduleOnRN(dismissKeyboard);
        scheduleOnRN(setActive, true);
      },
      dragBy(distance) {
        "worklet";
        fingerTravel.set(distance);
      },
      drop(isCancelled) {
        "worklet";
        const held = drag.get();
        scheduleOnRN(setActive, false);
        // A moved row stays in hand until the new order has rendered.
        if (held && !isCancelled && held.to !== held.from) scheduleOnRN(onMove, held.from, held.to);
        else drag.set(null);
      },
      reportHeight(id, height) {
        measured.current.heights.set(id, height);
        remeasure({});
      },
      reportFocus: (focusedId) => remeasure({ focusedId }),
    }),
    [drag, offset, fingerTravel, scrolledAtLift, scrolled, geometry, setActive, onMove, remeasure],
  );

  return {
    list,
    scroller,
    onViewportLayout: ({ nativeEvent }) => remeasure({ viewport: nativeEvent.layout.height }),
    onHeaderLayout: ({ nativeEvent }) => remeasure({ header: nativeEvent.layout.height }),
  };
}
