import type { Command } from "commander";
import { demoCommand } from "./demo.command.ts";

export const commands: Command[] = [demoCommand];
