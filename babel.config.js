module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  if (!isWeb) return { presets: ["babel-preset-expo"] };

  // A browser has no second runtime, so it needs no copy of each worklet's source text.
  return {
    presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
    plugins: [
      [
        "react-native-worklets/plugin",
        { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
      ],
    ],
  };
};
