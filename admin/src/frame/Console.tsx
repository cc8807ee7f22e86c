import { QueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Admin, HttpError, Resource } from "react-admin";
import { sections } from "../sections/index.ts";
import { authProvider } from "./auth-provider.ts";
import { ConsoleLayout } from "./ConsoleLayout.tsx";
import { dataProvider } from "./data-provider.ts";
import { frameStrings } from "./frame.strings.ts";
import { createI18nProvider } from "./i18n-provider.ts";
import { SignInPage } from "./SignInPage.tsx";
import { darkTheme, lightTheme } from "./theme.tsx";

const i18nProvider = createI18nProvider([frameStrings, ...sections.map(({ strings }) => strings)]);
const resources = sections.toSorted((a, b) => a.order - b.order).flatMap((s) => s.resources);

const isRefusal = (error: Error): boolean =>
  error instanceof HttpError && error.status >= 400 && error.status < 500;

const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: (failures, error) => failures < 2 && !isRefusal(error) } },
});

export function Console(): ReactElement {
  return (
    <Admin
      title="Hotel Invest"
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      layout={ConsoleLayout}
      loginPage={SignInPage}
      theme={lightTheme}
      darkTheme={darkTheme}
      requireAuth
      disableTelemetry
    >
      {resources.map((resource) => (
        <Resource key={resource.name} {...resource} />
      ))}
    </Admin>
  );
}
