import { describeIssue, faultText, formatNumber } from "@hotel-invest/common";
import { CONFIDENTIAL_TABLES, publicationSchema } from "@hotel-invest/common/market";
import { Argument, Command } from "commander";
import { publishPeriods } from "../market/store/publishing.ts";
import { Refusal } from "../refusal.ts";
import { dataDirOption, type StorageOptions, withDatabase } from "./options.ts";

export const publishCommand = new Command("publish")
  .description("publish what the console or `import --hold` has collected")
  .addArgument(new Argument("<table>").choices(CONFIDENTIAL_TABLES))
  .argument(
    "[periods...]",
    "months such as 2026-06, or years for guests (default: all that are held)",
  )
  .option("--city <code>", "only this city, such as 310000")
  .addOption(dataDirOption())
  .action(async (table: string, periods: string[], flags: StorageOptions & { city?: string }) => {
    const asked = {
      table,
      cityCode: flags.city,
      periods: periods.length > 0 ? periods : undefined,
    };
    const { data, error } = publicationSchema.safeParse(asked, { error: describeIssue });
    if (error) {
      const [{ path, message }] = error.issues;
      throw new Refusal(
        `${path[0] === "cityCode" ? "--city" : "PERIOD"}: ${faultText(message, "en")}`,
      );
    }
    await withDatabase(flags, async (db) => {
      const { cityCodes, released } = await publishPeriods(db, data);
      console.log(
        cityCodes.length === 0
          ? "None of those periods is held, so nothing changed."
          : `Block periods published: ${formatNumber(released)}. The console's Publishing page names any hotel that waits.`,
      );
    });
  });
