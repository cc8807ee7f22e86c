import { z } from "zod";

// A phone gains nothing from schemas that compile themselves. The web's is in vite.config.mjs.
z.config({ jitless: true });
