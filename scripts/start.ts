/** `npm start [-- demo's options]`. The web builds run while the sample loads. */
import { createDemoCommand } from "../server/src/cli/demo.command.ts";
import { runProgram } from "../server/src/cli/run-program.ts";
import { buildWebIfStale } from "./web-builds.ts";

await runProgram(createDemoCommand(buildWebIfStale));
