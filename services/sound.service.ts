import {
  type AudioPlayer,
  type AudioSource,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";

import bell from "@/assets/sounds/bell.wav";
import tick from "@/assets/sounds/tick.wav";

export type Sound = "tick" | "bell";

/** A player cannot restart 25 times a second, so several take turns. */
const CLIPS: Record<Sound, { source: AudioSource; players: number; audibleMs: number }> = {
  tick: { source: tick, players: 6, audibleMs: 120 },
  bell: { source: bell, players: 2, audibleMs: 1300 },
};

/** Tracked here, because asking a player whether it is ready blocks the JS thread on Android. */
const rewound: Record<Sound, AudioPlayer[]> = { tick: [], bell: [] };
const playing = new Set<() => void>();
let preparation: Promise<void> | null = null;

function loadPlayer(sound: Sound): Promise<void> {
  // Without keepAudioSessionActive, iOS closes and reopens its audio session around every tick.
  const player = createAudioPlayer(CLIPS[sound].source, { keepAudioSessionActive: true });
  return new Promise((resolve) => {
    const subscription = player.addListener("playbackStatusUpdate", ({ isLoaded }) => {
      if (isLoaded) markReady();
    });
    function markReady(): void {
      subscription.remove();
      if (!rewound[sound].includes(player)) rewound[sound].push(player);
      resolve();
    }
    if (player.isLoaded) markReady();
  });
}

async function loadSounds(): Promise<void> {
  // With no mode set, Android plays on silent and pauses the user's music.
  await setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false,
  });
  const sounds = (["tick", "bell"] as const).flatMap((sound) =>
    Array<Sound>(CLIPS[sound].players).fill(sound),
  );
  await Promise.all(sounds.map(loadPlayer));
}

/** Loads the players once. After a failure, the next call tries again. */
export function prepareSounds(): Promise<void> {
  preparation ??= loadSounds().catch((error: unknown) => {
    preparation = null;
    throw error;
  });
  return preparation;
}

/** Plays at once or not at all: a late sound is worse than a missing one. */
export async function playSound(sound: Sound): Promise<void> {
  const player = rewound[sound].shift();
  if (!player) return;
  try {
    player.play();
    await audibleFor(CLIPS[sound].audibleMs);
    player.pause();
    await player.seekTo(0, 0, 0);
  } finally {
    rewound[sound].push(player);
  }
}

function audibleFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, durationMs);
    function end(): void {
      clearTimeout(timer);
      playing.delete(end);
      resolve();
    }
    playing.add(end);
  });
}

/** The system would pause a ringing bell on the way to the background, and resume it on return. */
export function stopSounds(): void {
  playing.forEach((end) => end());
}
