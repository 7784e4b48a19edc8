import { resolve } from "node:path";

import { serve } from "./serve";

void serve({
  variables: process.env,
  allowStandIn: true,
  webRoot: resolve(__dirname, "../../dist/web"),
});
