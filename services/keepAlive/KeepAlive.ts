export interface KeepAlive {
  /** Keeps Bluetooth and timers running off screen. Android can start it only from the foreground. */
  setBackgroundStreaming: (isOn: boolean) => Promise<void>;
  setScreenAwake: (isOn: boolean) => Promise<void>;
}
