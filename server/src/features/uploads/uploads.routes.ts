import { idParamsSchema } from "@hotel-invest/common";
import { MAX_PHOTO_BYTES, uploadSchema } from "@hotel-invest/common/uploads";
import { z } from "zod";
import { route } from "../../http/route.ts";
import { isSigned, signatureQuerySchema } from "../../http/signed-url.ts";
import { PHOTO_SIZES } from "./photo-encoding.ts";
import { publicPhotoUrl } from "./photo-urls.ts";
import { readPhoto, storePhoto } from "./uploads.service.ts";

const upload = route(
  {
    method: "post",
    path: "/uploads",
    summary: "Store a JPEG, PNG or WebP photo, privately; the same bytes again give the same photo",
    access: "user",
    upload: { maxBytes: MAX_PHOTO_BYTES },
    reply: uploadSchema,
    status: 201,
  },
  async ({ user, http }, services) =>
    storePhoto(services, user.id, Buffer.from(await http.req.arrayBuffer())),
);

const download = route(
  {
    method: "get",
    path: "/uploads/:id",
    summary: "A photo of an approved item, or any photo by its signed URL",
    access: "guest",
    params: idParamsSchema,
    query: signatureQuerySchema.extend({ size: z.enum(PHOTO_SIZES).default("full") }),
  },
  async ({ params: { id }, query, http }, services) => {
    const publicOnly = !isSigned(services.secret, publicPhotoUrl(id), query);
    const photo = await readPhoto(services, { id, size: query.size, publicOnly });
    return http.body(new Uint8Array(photo), 200, {
      "Content-Type": "image/jpeg",
      "Cache-Control": `${publicOnly ? "public" : "private"}, max-age=3600`,
    });
  },
);

export const uploadRoutes = [upload, download];
