import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Row } from "../ui/group";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

interface Props extends Omit<ComponentProps<typeof Row>, "children"> {
  value: string;
}

/** A row that shows a choice and leads to where it is made. */
export function LinkRow({ value, ...row }: Props): ReactNode {
  return (
    <Row {...row} aria-label={`${row.label}: ${value}`}>
      <View className="-mr-1 max-w-[50%] flex-row items-center">
        <Text tone="soft" numberOfLines={1} className="shrink">
          {value}
        </Text>
        <Icon name="chevron-right" tone="soft" />
      </View>
    </Row>
  );
}
