import { noop } from "es-toolkit";
import { combineUnsubscribes } from "@/domain/emitter";
import type { Network } from "@/services/network/Network";
import { HOST } from "@/test/emulator/addresses";
import { getSimulatorState, watchSimulator } from "../simulator/simulatorState";

/** For traffic that is not the phone's: the panel's and the sensors'. */
export const fetchWithoutSignal = window.fetch.bind(window);

export const hasSignal = () =>
  getSimulatorState().signal === "online" && navigator.onLine;

/** Puts the simulated signal under `fetch`, so that the real SDK meets real failures. */
export function installSignal(): void {
  let signalChange = new AbortController();
  watchSimulator("signal", () => {
    signalChange.abort(new TypeError("Failed to fetch"));
    signalChange = new AbortController();
  });

  window.fetch = (input, init) => {
    const request = new Request(input, init);
    if (
      new URL(request.url).hostname !== HOST ||
      request.url.startsWith(location.origin)
    )
      return fetchWithoutSignal(request);
    const signal = AbortSignal.any([signalChange.signal, request.signal]);
    switch (getSimulatorState().signal) {
      case "online":
        return fetchWithoutSignal(request, { signal });
      case "offline":
        return Promise.reject(new TypeError("Failed to fetch"));
      case "deadLink":
        return new Promise(noop);
    }
  };
}

export const browserNetwork: Network = {
  subscribe(listener) {
    const reportState = () =>
      listener(getSimulatorState().signal !== "offline" && navigator.onLine);
    const subscription = new AbortController();
    for (const event of ["online", "offline"])
      window.addEventListener(event, reportState, {
        signal: subscription.signal,
      });
    return combineUnsubscribes([
      watchSimulator("signal", reportState),
      () => subscription.abort(),
    ]);
  },
};
