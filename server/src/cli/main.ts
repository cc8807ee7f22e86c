#!/usr/bin/env node
import { Command } from "commander";
import { Refusal } from "../refusal.ts";
import { commands } from "./commands.ts";

const program = new Command("hotel-invest").description(
  "Backend and tools of the hotel investment platform. Uses PostgreSQL if DATABASE_URL is set.",
);
for (const command of commands) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Refusal ? error.message : error);
  process.exit(1);
}
