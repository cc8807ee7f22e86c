import type { ReactElement } from "react";
import { Linking, View } from "react-native";
import { Button } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useServiceInfoQuery } from "@/redux/service.api";
import { privacyStrings } from "./privacy.strings";

/** A filing number must link to the ministry's register. */
const ICP_REGISTER = "https://beian.miit.gov.cn/";

/** Whichever of these the operator has set. */
export function LegalLinks(): ReactElement | null {
  const strings = useStrings(privacyStrings);
  const { data: service } = useServiceInfoQuery(undefined, { refetchOnMountOrArgChange: false });
  const links = [
    [strings.policy, service?.privacyUrl],
    [strings.terms, service?.termsUrl],
    [service?.icpNumber, ICP_REGISTER],
  ].flatMap(([label, url]) => (label && url ? { label, url } : []));
  if (links.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ label, url }) => (
        <Button
          key={label}
          role="link"
          variant="ghost"
          size="small"
          label={label}
          onPress={() => void Linking.openURL(url)}
        />
      ))}
    </View>
  );
}
