import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useLanguage } from "@/i18n";
import { useOnline } from "@/redux/hooks";
import { recheckConnection } from "@/services/connection";
import { fetchLateCodeSoon } from "@/services/late-code";
import { useScheme } from "@/theme";

export function PlatformRoot({ children }: PropsWithChildren): ReactNode {
  const scheme = useScheme();
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = language === "zh" ? "zh-CN" : "en";
  }, [scheme, language]);
  // In Chromium NetInfo ignores these two events.
  useEffect(() => {
    window.ononline = window.onoffline = recheckConnection;
  }, []);
  const online = useOnline();
  useEffect(() => (online ? fetchLateCodeSoon() : undefined), [online]);
  return children;
}
