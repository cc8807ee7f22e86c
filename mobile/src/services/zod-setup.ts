import { z } from "zod";

// zod tries `eval` as the first schema is declared, which the web build's security policy reports.
z.config({ jitless: true });
