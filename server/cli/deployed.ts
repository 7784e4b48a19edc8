import { resolve } from "node:path";

import { serve } from "./serve";

void serve({
  variables: process.env,
  allowStandIn: false,
  webRoot: resolve(__dirname, "../../dist/web"),
});
