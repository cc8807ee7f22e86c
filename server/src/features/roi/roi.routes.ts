import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import { newRoiScenarioSchema, roiScenarioSchema } from "@hotel-invest/common/roi";
import { route } from "../../http/route.ts";
import { deleteScenario, listScenarios, saveScenario } from "./roi.service.ts";

export const roiRoutes = [
  route(
    {
      method: "post",
      path: "/roi-scenarios",
      summary: "Save a scenario; the server works out its result",
      access: "user",
      body: newRoiScenarioSchema,
      reply: roiScenarioSchema,
      status: 201,
      amends: true,
    },
    ({ user, body, earlierId }, { db }) => saveScenario(db, user.id, body, earlierId),
  ),
  route(
    {
      method: "put",
      path: "/roi-scenarios/:id",
      summary: "Replace a scenario",
      access: "user",
      params: idParamsSchema,
      body: newRoiScenarioSchema,
      reply: roiScenarioSchema,
    },
    ({ user, params, body }, { db }) => saveScenario(db, user.id, body, params.id),
  ),
  route(
    {
      method: "get",
      path: "/roi-scenarios",
      summary: "Own scenarios, newest first",
      access: "user",
      query: pageQuerySchema,
      reply: pageSchema(roiScenarioSchema),
    },
    ({ user, query }, { db }) => listScenarios(db, user.id, query),
  ),
  route(
    {
      method: "delete",
      path: "/roi-scenarios/:id",
      summary: "Delete a scenario",
      access: "user",
      params: idParamsSchema,
    },
    ({ user, params }, { db }) => deleteScenario(db, user.id, params.id),
  ),
];
