import { Argument, Command } from "commander";
import { Market } from "../market/market.ts";
import { setHotelsComplete } from "../market/store/complete-cities.ts";
import { Refusal } from "../refusal.ts";
import { dataDirOption, withDatabase, type StorageOptions } from "./options.ts";

export const hotelListCommand = new Command("hotel-list")
  .description("say whether you have imported every hotel of a city")
  .addArgument(new Argument("<state>").choices(["complete", "partial"]))
  .argument("<city-codes...>", "such as 310000 for Shanghai")
  .addOption(dataDirOption())
  .action((state: "complete" | "partial", codes: string[], options: StorageOptions) =>
    withDatabase(options, async (db) => {
      const { cities } = await new Market(db).view();
      const empty = codes.filter((code) => !cities.get(code)?.openHotels);
      if (empty.length > 0) {
        throw new Refusal(`No city with open hotels has this code: ${empty.join(", ")}.`);
      }
      await setHotelsComplete(db, codes, state === "complete");
      console.log(`New reports take the hotel list as ${state} in ${codes.join(", ")}.`);
    }),
  );
