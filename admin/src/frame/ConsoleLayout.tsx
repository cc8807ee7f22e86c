import { Dialog } from "@mui/material";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { Layout } from "react-admin";
import { whenSessionEnds } from "../api.ts";
import { authProvider } from "./auth-provider.ts";
import { SignInForm } from "./SignInPage.tsx";

/** When the session ends, sign-in covers the page, and the calls that waited then go on. */
export function ConsoleLayout({ children }: PropsWithChildren): ReactElement {
  const [waiting, setWaiting] = useState<(() => void)[]>([]);
  useEffect(() => whenSessionEnds((resume) => setWaiting((others) => [...others, resume])), []);
  const resumeAll = (): void =>
    setWaiting((all) => {
      for (const resume of all) resume();
      return [];
    });
  return (
    <Layout>
      {children}
      <Dialog fullScreen open={waiting.length > 0}>
        <SignInForm login={(body) => authProvider.login(body).then(resumeAll)} />
      </Dialog>
    </Layout>
  );
}
