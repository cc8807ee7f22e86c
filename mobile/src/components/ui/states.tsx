import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useLanguage, useStrings } from "@/i18n";
import { useOnline, useSignedIn, useUser } from "@/redux/hooks";
import { failureOf } from "@/services/failure";
import { goBack, openMembership, openSignIn } from "@/services/navigation";
import { Button, type Action } from "./Button";
import { cn } from "./cn";
import { Icon, type IconName } from "./Icon";
import { kitStrings } from "./kit.strings";
import { Text } from "./Text";

export const Skeleton = ({ className }: { className?: string }): ReactElement => (
  <View className={cn("h-4 rounded-lg bg-muted", className)} />
);

export function SkeletonRows({ rows = 4 }: { rows?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label={useStrings(kitStrings).loading} className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <Skeleton key={row} className="h-20" />
      ))}
    </View>
  );
}

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  action?: Action;
}

export function EmptyState({
  title,
  message,
  icon = "file-tray-outline",
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-muted">
        <Icon name={icon} size={30} color="muted-foreground" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" className="mt-3 px-6" />}
    </View>
  );
}

function SignInPrompt({ message }: { message?: string }): ReactElement {
  const { signInNeeded, signIn } = useStrings(kitStrings);
  const action = { label: signIn, onPress: () => openSignIn() };
  return (
    <EmptyState icon="person-outline" title={signInNeeded} message={message} action={action} />
  );
}

/** Shows a guest a way to sign in, and `message` as the reason to. */
export function SignedInOnly({
  message,
  children,
}: PropsWithChildren<{ message?: string }>): ReactNode {
  const user = useUser();
  // The key clears what one user typed before another sees it.
  return user ? <Fragment key={user.id}>{children}</Fragment> : <SignInPrompt message={message} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { retry, seePlans, gone, goBack: leave } = useStrings(kitStrings);
  const { status, message } = failureOf(error, useLanguage());
  const signedIn = useSignedIn();
  if (status === 401 && !signedIn) return <SignInPrompt />;
  if (status === 404) {
    const action = { label: leave, onPress: goBack };
    return <EmptyState icon="help-circle-outline" title={message} message={gone} action={action} />;
  }
  if (status === 402) {
    const action = { label: seePlans, onPress: () => openMembership() };
    return <EmptyState icon="lock-closed-outline" title={message} action={action} />;
  }
  const icon = status === 0 ? "cloud-offline-outline" : "alert-circle-outline";
  return (
    <EmptyState icon={icon} title={message} action={{ label: retry, onPress: () => onRetry() }} />
  );
}

/** Puts whatever a request threw into words. */
export function useErrorMessage(): (error: unknown) => string {
  const language = useLanguage();
  return (error) => failureOf(error, language).message;
}

export function OfflineBanner(): ReactElement | null {
  const { offline } = useStrings(kitStrings);
  if (useOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-warning-ground px-4 py-2"
    >
      <Icon name="cloud-offline-outline" color="warning" size={16} />
      <Text variant="caption" tone="warning" className="shrink">
        {offline}
      </Text>
    </View>
  );
}
