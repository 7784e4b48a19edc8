import { AppState } from "react-native";

import { admitTick, type TickLog, type TickStrength } from "@/lib/draw/ticks";
import { type HapticCue, playHaptic } from "@/services/haptics.service";
import { playSound, prepareSounds, type Sound, stopSounds } from "@/services/sound.service";

import { changeSettings, useSettingsStore } from "./settings.store";

let log: TickLog = { playedAt: [], stoppedAt: 0 };

/** A device may lack a vibrator or refuse audio. The draw goes on, and so does the other cue. */
const withoutWaiting = (cue: Promise<void>): void => void Promise.allSettled([cue]);

function play(haptic: HapticCue | null, sound: Sound | null): void {
  if (AppState.currentState === "background") return;
  const { hapticsOn, soundOn } = useSettingsStore.getState();
  if (hapticsOn && haptic) withoutWaiting(playHaptic(haptic));
  if (soundOn && sound) withoutWaiting(playSound(sound));
}

export function cueTick(strength: TickStrength, crossedAt: number): void {
  const admitted = admitTick(log, crossedAt, Date.now());
  if (!admitted) return;
  log = admitted;
  play(strength, "tick");
}

function dropQueuedTicks(): void {
  log = { ...log, stoppedAt: Date.now() };
}

export function cueResult(): void {
  dropQueuedTicks();
  play("result", "bell");
}

export function silenceCues(): void {
  dropQueuedTicks();
  stopSounds();
}

/** Loads the sounds ahead of the first tick. With sound off, audio is never touched. */
export function prepareCues(): void {
  if (useSettingsStore.getState().soundOn) withoutWaiting(prepareSounds());
}

/** Turning a cue on plays a sample of it. */
export function switchSound(soundOn: boolean): void {
  changeSettings({ soundOn });
  if (!soundOn) return stopSounds();
  withoutWaiting(prepareSounds().then(() => play(null, "bell")));
}

export function switchHaptics(hapticsOn: boolean): void {
  changeSettings({ hapticsOn });
  play("result", null);
}
