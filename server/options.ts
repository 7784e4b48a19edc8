import type { Variables } from "./settings";

export interface BackendOptions {
  variables: Variables;
  /** Whether sample lists may answer when no model is set. Never true in a deployment. */
  allowStandIn: boolean;
  /** The folder of the web build, if it is to be served. */
  webRoot?: string;
}
