import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, type Action } from "./Button";

/** The buttons at the foot of a card. `false` stands for one that doesn't apply. */
export function ActionRow({ actions }: { actions: (Action | false)[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-end px-1">
      {actions.map(
        (action) =>
          action && <Button key={action.label} {...action} variant="ghost" size="small" />,
      )}
    </View>
  );
}
