import { faultText } from "@hotel-invest/common";
import { codeRequestFor, codeRequestSchema } from "@hotel-invest/common/accounts";
import { Argument, Command, InvalidArgumentError } from "commander";
import { contactOf, type Contact } from "../features/accounts/contact.ts";
import { addOperator, removeOperator } from "../features/accounts/operators.service.ts";
import { Refusal } from "../refusal.ts";
import { dataDirOption, withDatabase, type StorageOptions } from "./options.ts";

function parseContact(text: string): Contact {
  const { data, error } = codeRequestSchema.safeParse(codeRequestFor(text));
  if (error) throw new InvalidArgumentError(`${faultText(error.issues[0].message, "en")}.`);
  return contactOf(data);
}

export const operatorCommand = new Command("operator")
  .description("say who may use the console")
  .addArgument(new Argument("<action>").choices(["add", "remove"]))
  .argument("<phone-or-email>", "what they sign in with", parseContact)
  .addOption(dataDirOption())
  .action((action: "add" | "remove", contact: Contact, options: StorageOptions) =>
    withDatabase(options, async (db) => {
      if (action === "add") await addOperator(db, contact);
      else if (!(await removeOperator(db, contact))) {
        throw new Refusal(`${contact.value} is not an operator.`);
      }
      console.log(`${contact.value} is ${action === "add" ? "now" : "no longer"} an operator.`);
    }),
  );
