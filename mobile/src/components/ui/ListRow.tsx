import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { Card, Divider } from "./Card";
import { cn } from "./cn";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of an icon: a photo, a rank. */
  leading?: ReactNode;
  /** Grey text at the end. */
  value?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  className?: string;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, leading, value, trailing, onPress, className, testID } = props;
  const classes = cn("min-h-14 flex-row items-center gap-3 px-4 py-2", className);
  const content = (
    <>
      {icon ? <Icon name={icon} color="muted-foreground" size={22} /> : leading}
      <View className="flex-1">
        <Text numberOfLines={2}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {value ? (
        <Text tone="muted" className="max-w-[55%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" color="muted-foreground" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable className={classes} onPress={onPress} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View className={classes} testID={testID}>
      {content}
    </View>
  );
}

/** Rows in a card, with a line between each two. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
