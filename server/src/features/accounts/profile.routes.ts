import { profileSchema, userSchema } from "@hotel-invest/common/accounts";
import { route } from "../../http/route.ts";
import { deleteAccount } from "./deletion.service.ts";
import { readUser, updateProfile } from "./users.service.ts";

const read = route(
  { method: "get", path: "/me", summary: "Own account", access: "user", reply: userSchema },
  ({ user }, { db }) => readUser(db, user.id),
);

const update = route(
  {
    method: "patch",
    path: "/me",
    summary: "Change name, city or roles",
    access: "user",
    body: profileSchema.partial(),
    reply: userSchema,
  },
  ({ user, body }, services) => updateProfile(services, user.id, body),
);

const erase = route(
  { method: "delete", path: "/me", summary: "Delete the account and its data", access: "user" },
  ({ user }, services) => deleteAccount(services, user.id),
);

export const profileRoutes = [read, update, erase];
