import { act, renderHook } from "@testing-library/react-native";
import { useState } from "react";
import { Provider } from "react-redux";
import {
  createPositionInput,
  LOCATING_INPUT,
} from "@/domain/geo/positionInput";
import { SECOND_MS } from "@/domain/time";
import { useGpsPrefill } from "@/hooks/useGpsPrefill";
import { INCIDENT_CENTER } from "../support/records";
import { Simulation } from "../support/Simulation";

const GPS_POSITION = { lat: 40.5, lon: -121.5 };

/** Renders a position that has waited 30 s for a fix. */
async function renderWithoutFix() {
  const searches = [];
  const getCurrentFix = (signal) =>
    new Promise((resolve) => searches.push({ signal, resolve }));
  const phone = await new Simulation().addPhone("ana", [], {
    location: { getCurrentFix },
  });
  jest.useFakeTimers();
  const view = renderHook(
    () => {
      const [input, setInput] = useState(LOCATING_INPUT);
      useGpsPrefill(input.source, setInput);
      return { input, setInput };
    },
    {
      wrapper: ({ children }) => (
        <Provider store={phone.app.store}>{children}</Provider>
      ),
    },
  );
  await act(() => jest.advanceTimersByTimeAsync(30 * SECOND_MS));
  const deliverFix = () =>
    act(async () => searches.at(-1).resolve({ ...GPS_POSITION, accuracyM: 8 }));
  return { ...view, searches, deliverFix };
}

afterEach(() => jest.useRealTimers());

test("a late fix replaces the map centre", async () => {
  const { result, deliverFix } = await renderWithoutFix();
  expect(result.current.input.source).toBe("mapCenter");
  await deliverFix();
  expect(result.current.input).toMatchObject({
    source: "gps",
    position: GPS_POSITION,
  });
});

test.each(["typed", "crosshair"])(
  "a late fix leaves a %s position unchanged",
  async (source) => {
    const { result, deliverFix } = await renderWithoutFix();
    const userInput = createPositionInput(INCIDENT_CENTER, source);
    act(() => result.current.setInput(userInput));
    await deliverFix();
    expect(result.current.input).toEqual(userInput);
  },
);

test("a new search aborts the previous one", async () => {
  const { result, searches } = await renderWithoutFix();
  act(() => result.current.setInput(LOCATING_INPUT));
  expect(searches.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test("unmounting aborts the search", async () => {
  const { searches, unmount } = await renderWithoutFix();
  unmount();
  expect(searches[0].signal.aborted).toBe(true);
});
