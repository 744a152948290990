import { clamp } from "es-toolkit";
import { useRef } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { MAP_COLORS } from "@/constants/theme";

const HANDLE_SIZE = 48;
const MIN_SIDE = 64;
const EDGE_MARGIN = 16;

/** Distances from each edge of the map, in points. */
export type FrameInsets = Record<"top" | "right" | "bottom" | "left", number>;

const CORNERS = [
  ["top", "left"],
  ["top", "right"],
  ["bottom", "left"],
  ["bottom", "right"],
] as const;
const OPPOSITE_EDGES = {
  top: "bottom",
  bottom: "top",
  left: "right",
  right: "left",
} as const;

interface AreaFrameProps {
  insets: FrameInsets;
  mapSize: { width: number; height: number };
  onChange: (insets: FrameInsets) => void;
}

/** A rectangle over the map, with a handle to drag at each corner. */
export function AreaFrame({ insets, mapSize, onChange }: AreaFrameProps) {
  const dragStartRef = useRef({ pageX: 0, pageY: 0, insets });

  function moveEdge(
    edge: keyof FrameInsets,
    distance: number,
    length: number,
  ): number {
    const start = dragStartRef.current.insets;
    const inwardDistance =
      edge === "top" || edge === "left" ? distance : -distance;
    return clamp(
      start[edge] + inwardDistance,
      EDGE_MARGIN,
      length - start[OPPOSITE_EDGES[edge]] - MIN_SIDE,
    );
  }

  function dragCorner(
    [vertical, horizontal]: (typeof CORNERS)[number],
    { nativeEvent }: GestureResponderEvent,
  ) {
    onChange({
      ...insets,
      [vertical]: moveEdge(
        vertical,
        nativeEvent.pageY - dragStartRef.current.pageY,
        mapSize.height,
      ),
      [horizontal]: moveEdge(
        horizontal,
        nativeEvent.pageX - dragStartRef.current.pageX,
        mapSize.width,
      ),
    });
  }

  return (
    <>
      <View
        pointerEvents="none"
        className="absolute inset-0 border-black/40"
        style={{
          borderTopWidth: insets.top,
          borderRightWidth: insets.right,
          borderBottomWidth: insets.bottom,
          borderLeftWidth: insets.left,
        }}
      >
        <View
          className="flex-1 border-2"
          style={{ borderColor: MAP_COLORS.outline }}
        />
      </View>
      {CORNERS.map((corner) => (
        <View
          key={corner.join()}
          role="img"
          aria-label={`Drag the ${corner.join(" ")} corner`}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
            void (dragStartRef.current = { pageX, pageY, insets })
          }
          onResponderMove={(event) => dragCorner(corner, event)}
          className="absolute items-center justify-center"
          style={{
            width: HANDLE_SIZE,
            height: HANDLE_SIZE,
            ...Object.fromEntries(
              corner.map((edge) => [edge, insets[edge] - HANDLE_SIZE / 2]),
            ),
          }}
        >
          <View
            pointerEvents="none"
            className="size-6 rounded-full border-[3px]"
            style={{
              backgroundColor: MAP_COLORS.outline,
              borderColor: MAP_COLORS.sensor,
            }}
          />
        </View>
      ))}
    </>
  );
}
