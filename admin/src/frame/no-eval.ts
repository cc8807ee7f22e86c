import { z } from "zod";

// The content security policy forbids the eval that zod would try. Must run before any schema exists.
z.config({ jitless: true });
