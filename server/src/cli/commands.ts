import type { Command } from "commander";
import { backtestCommand } from "./backtest.command.ts";
import { demoCommand } from "./demo.command.ts";
import { hotelListCommand } from "./hotel-list.command.ts";
import { importCommand } from "./import.command.ts";
import { operatorCommand } from "./operator.command.ts";
import { publishCommand } from "./publish.command.ts";
import { reportCommand } from "./report.command.ts";
import { serveCommand } from "./serve.command.ts";

export const commands: Command[] = [
  backtestCommand,
  demoCommand,
  hotelListCommand,
  importCommand,
  operatorCommand,
  publishCommand,
  reportCommand,
  serveCommand,
];
