#!/usr/bin/env node
import { Command } from "commander";
import { commands } from "./commands.ts";
import { runProgram } from "./run-program.ts";

const program = new Command("hotel-invest").description(
  "Backend and tools of the hotel investment platform. Uses PostgreSQL if DATABASE_URL is set.",
);
for (const command of commands) program.addCommand(command);

await runProgram(program);
