import {
  codeRequestFor,
  type CodeVerification,
  type ServiceInfo,
} from "@hotel-invest/common/accounts";
import { Alert, Button, Card, Stack, TextField, Typography } from "@mui/material";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement, type SyntheticEvent } from "react";
import { HttpError, LocalesMenuButton, useLogin, useTranslate } from "react-admin";
import { api } from "../api.ts";

/** The form has one box at a time in question, so a field's fault needs no name before it. */
function faultOf(error: Error | null): string | undefined {
  const fields = error instanceof HttpError ? error.body?.fields : undefined;
  return fields ? Object.values<string>(fields)[0] : error?.message;
}

export const SignInPage = (): ReactElement => <SignInForm login={useLogin()} />;

export function SignInForm({
  login,
}: {
  login(body: CodeVerification): Promise<unknown>;
}): ReactElement {
  const translate = useTranslate();
  const [contact, setContact] = useState("");
  const [code, setCode] = useState("");
  const [sentTo, setSentTo] = useState<string>();
  const awaitsCode = sentTo === contact;

  const service = useQuery({ queryKey: ["service"], queryFn: () => api<ServiceInfo>("/service") });
  const verify = useMutation({ mutationFn: () => login({ ...codeRequestFor(contact), code }) });
  const send = useMutation({
    mutationFn: (to: string) => api("/auth/code", { body: codeRequestFor(to) }),
    onSuccess(_, to) {
      setSentTo(to);
      setCode("");
      verify.reset();
    },
  });

  function submit(event: SyntheticEvent): void {
    event.preventDefault();
    if (awaitsCode) verify.mutate();
    else send.mutate(contact);
  }

  return (
    <Stack
      component="main"
      sx={{
        minHeight: "100vh",
        placeContent: "center",
        alignItems: "center",
        p: 2,
        bgcolor: "background.default",
      }}
    >
      <Card
        component="form"
        onSubmit={submit}
        sx={{ width: "100%", maxWidth: 420, p: 3, boxSizing: "border-box" }}
      >
        <Stack spacing={2}>
          <Stack direction="row" sx={{ justifyContent: "space-between", alignItems: "center" }}>
            <Typography component="h1" sx={{ fontSize: 22, fontWeight: 600 }}>
              {translate("signIn.title")}
            </Typography>
            <LocalesMenuButton />
          </Stack>
          {service.data?.mode === "demo" && (
            <Alert severity="info">{translate("signIn.demo")}</Alert>
          )}
          <TextField
            label={translate("signIn.contact")}
            value={contact}
            onChange={(event) => setContact(event.target.value)}
            error={send.isError}
            helperText={faultOf(send.error)}
            autoComplete="username"
            autoFocus
          />
          {awaitsCode && (
            <TextField
              label={translate("signIn.code")}
              value={code}
              onChange={(event) => setCode(event.target.value)}
              error={verify.isError}
              helperText={faultOf(verify.error) ?? translate("signIn.sent")}
              autoComplete="one-time-code"
              slotProps={{ htmlInput: { inputMode: "numeric" } }}
              autoFocus
            />
          )}
          <Button
            type="submit"
            variant="contained"
            size="large"
            loading={send.isPending || verify.isPending}
          >
            {translate(awaitsCode ? "ra.auth.sign_in" : "signIn.sendCode")}
          </Button>
          {awaitsCode && (
            <Button onClick={() => send.mutate(contact)} disabled={send.isPending}>
              {translate("signIn.sendAgain")}
            </Button>
          )}
        </Stack>
      </Card>
    </Stack>
  );
}
