/** What the phone's speaker and vibrator were asked to do, in order. */
export const device = {
  sounds: [] as { name: string; at: number }[],
  haptics: [] as { name: string; at: number }[],
  players: [],
  faults: { sound: false, haptics: false },
};

export const audioModule = {
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn((name) => {
    const player = {
      isLoaded: true,
      isPlaying: false,
      addListener: () => ({ remove() {} }),
      play() {
        if (device.faults.sound) throw new Error("The audio session is not active");
        player.isPlaying = true;
        device.sounds.push({ name, at: Date.now() });
      },
      pause: () => void (player.isPlaying = false),
      seekTo: async () => {},
    };
    device.players.push(player);
    return player;
  }),
};

const vibrate = (call: string) => async (kind?: string) => {
  if (device.faults.haptics) throw new Error("A haptics engine is not available");
  device.haptics.push({ name: kind ? `${call} ${kind}` : call, at: Date.now() });
};

export const hapticsModule = {
  ...jest.requireActual("expo-haptics"),
  selectionAsync: vibrate("selection"),
  impactAsync: vibrate("impact"),
  notificationAsync: vibrate("notification"),
  performAndroidHapticsAsync: vibrate("android"),
};
