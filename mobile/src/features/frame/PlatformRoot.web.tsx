import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useLanguage } from "@/i18n";
import { recheckConnection } from "@/services/connection";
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
  return children;
}
