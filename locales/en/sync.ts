import { counted } from "./common";

export const syncText = {
  section: "Sync",
  toggle: "Cloud sync",
  statuses: {
    off: "Off",
    syncing: "Syncing…",
    synced: "Synced",
    waiting: "Waiting for network",
    unavailable: "Cloud unavailable",
  },
  reasons: {
    erased: "The cloud copy was erased. Your groups are safe on this device.",
    full: "The cloud copy is full, so new groups and options stay on this device. To make room, erase it and turn sync on again.",
    refused: "The server refused this device. Your groups are safe here.",
    storageFailed: "Couldn't store the latest changes on this device. Check its free space.",
    noServer: "This version of the app was built without a server to sync with.",
  },
  startAgain: "Start a new cloud copy",
  rejected: (count: number) =>
    `The server wouldn't take ${counted(count, "item")}, kept on this device only.`,

  link: "Link another device",
  linkHelp: "Copy the code on one device and paste it on the other. Both keep their groups.",
  linkTurnsSyncOn: "Copying or linking turns on Cloud sync.",
  ownCode: "This device's code",
  ownCodeWarning: "Anyone who has it can see and change your groups.",
  copy: "Copy code",
  copied: "Copied",
  copyFailed: "Couldn't copy. Select the code and copy it yourself.",
  otherCode: "Code from another device",
  join: "Link",
  codeProblems: {
    incomplete: "Enter the whole code: nine blocks of four characters.",
    mistyped: "That code has a mistake in it. Check it against the other device.",
    own: "This device already uses that code. Paste it on the other one.",
  },
  linked: "This device now uses that code.",

  erase: "Erase cloud copy",
  erasing: "Erasing…",
  eraseTitle: "Erase the cloud copy?",
  eraseMessage:
    "Your groups are removed from the server, and sync stops on every linked device. Each device keeps its own groups.",
  eraseConfirm: "Erase",
  erased: "The cloud copy is erased. Your groups are still on this device.",
  eraseFailed: "Couldn't erase the cloud copy. Check your connection and try again.",
};
