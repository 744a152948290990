import { mapValues } from "es-toolkit";
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from "expo-audio";
import critical from "@/assets/sounds/alarm_critical.wav";
import emergency from "@/assets/sounds/alarm_emergency.wav";
import tone from "@/assets/sounds/alarm_tone.wav";
import warning from "@/assets/sounds/alarm_warning.wav";
import { logError } from "@/domain/errors";
import type { AlarmSound } from "./AlarmSound";

function playFromStart(player: AudioPlayer): void {
  try {
    player.seekTo(0).catch(logError);
    player.play();
  } catch (error) {
    // iOS throws when it cannot activate the audio session.
    logError(error);
  }
}

export function createExpoAlarmSound(): AlarmSound {
  // All three are needed: iOS resets an omitted one.
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  }).catch(logError);
  // Loaded now, so that an alarm never waits for its file.
  const players = mapValues({ tone, warning, critical, emergency }, (source) =>
    createAudioPlayer(source),
  );
  let loopingPlayer: AudioPlayer | undefined;

  const setLoop: AlarmSound["setLoop"] = (level) => {
    const player = level && players[level];
    if (loopingPlayer && loopingPlayer !== player) {
      loopingPlayer.pause();
      loopingPlayer.loop = false;
    }
    loopingPlayer = player;
    if (!player) return;
    player.loop = true;
    if (player.paused) playFromStart(player);
  };

  return {
    setLoop,
    playOnce(name) {
      if (players[name] !== loopingPlayer) playFromStart(players[name]);
    },
    stopAll() {
      setLoop(undefined);
      Object.values(players).forEach((player) => player.pause());
    },
  };
}
