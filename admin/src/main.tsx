import "./frame/no-eval.ts";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { Console } from "./frame/Console.tsx";

createRoot(document.getElementById("root") as HTMLElement).render(
  <StrictMode>
    <Console />
  </StrictMode>,
);
