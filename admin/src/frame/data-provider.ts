/** Maps react-admin's calls onto /api/admin/RESOURCE. Lists come in the server's order. */
import type { Page } from "@hotel-invest/common";
import type { DataProvider, GetListParams, GetListResult, Identifier, RaRecord } from "react-admin";
import { api } from "../api.ts";
import { mergeEdits } from "./merge-edits.ts";

const pathOf = (resource: string, id?: Identifier): string =>
  id === undefined ? `/admin/${resource}` : `/admin/${resource}/${encodeURIComponent(id)}`;

/** For each list and filter, the cursor of each page seen so far. The first page has none. */
const trails = new Map<string, (string | undefined)[]>();

/** react-admin asks for page numbers, so a page that was never reached is walked to. */
async function getList<Row extends RaRecord>(
  resource: string,
  { pagination = { page: 1, perPage: 100 }, filter }: GetListParams,
): Promise<GetListResult<Row>> {
  const query = { ...filter, limit: Math.min(pagination.perPage, 100) };
  const key = JSON.stringify([resource, query]);
  const cursors = trails.get(key) ?? [undefined];
  trails.set(key, cursors);

  for (let page = Math.min(pagination.page, cursors.length); ; page++) {
    const { items, nextCursor } = await api<Page<Row>>(pathOf(resource), {
      query: { ...query, cursor: cursors[page - 1] },
    });
    if (nextCursor) cursors[page] = nextCursor;
    if (page === pagination.page || !nextCursor) {
      return {
        data: page === pagination.page ? items : [],
        pageInfo: { hasPreviousPage: pagination.page > 1, hasNextPage: nextCursor !== null },
      };
    }
  }
}

/** By what was sent, so that saving it again after a lost reply makes no second record. */
const unansweredKeys = new Map<string, string>();

async function createOnce<Reply>(path: string, body: object): Promise<Reply> {
  const sent = JSON.stringify([path, body]);
  const key = unansweredKeys.get(sent) ?? crypto.getRandomValues(new Uint32Array(4)).join("-");
  unansweredKeys.set(sent, key);
  const reply = await api<Reply>(path, { body, key });
  unansweredKeys.delete(sent);
  return reply;
}

const oneAtATime = (): Promise<never> => Promise.reject(new Error("Change one record at a time"));

export const dataProvider: DataProvider = {
  getList,
  getManyReference: (resource, { target, id, filter, pagination }) =>
    getList(resource, { pagination, filter: { ...filter, [target]: id } }),
  getOne: async (resource, { id }) => ({ data: await api(pathOf(resource, id)) }),
  getMany: async (resource, { ids }) => ({
    data: await Promise.all(ids.map((id) => api<never>(pathOf(resource, id)))),
  }),
  create: async (resource, { data }) => ({ data: await createOnce(pathOf(resource), data) }),
  update: async (resource, { id, data, previousData }) => {
    const path = pathOf(resource, id);
    return {
      data: await api(path, {
        method: "PUT",
        body: mergeEdits(previousData, data, await api(path)),
      }),
    };
  },
  async delete(resource, { id, previousData }) {
    await api(pathOf(resource, id), { method: "DELETE" });
    return { data: previousData as NonNullable<typeof previousData> };
  },
  updateMany: oneAtATime,
  deleteMany: oneAtATime,
};
