import { runExpo } from "./project";

// Hermes's compiler is not published for Linux on Arm.
const lacksCompiler = process.platform === "linux" && process.arch === "arm64";

runExpo(
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  ".expo/phones",
  ...(lacksCompiler ? ["--no-bytecode"] : []),
);
