import { cx } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import type { IconName } from "@/packages/types/icon";

import { Row } from "../ui/group";

const THUMB_TRAVEL = 20;

interface Props {
  label: string;
  hint: string;
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Row {...row} role="switch" aria-checked={isOn} haptic="light" onPress={() => onChange(!isOn)}>
      <View className={cx("w-12 items-start rounded-full p-1", isOn ? "bg-accent" : "bg-edge")}>
        <Animated.View style={slide}>
          <View className="size-5 rounded-full bg-onfill" />
        </Animated.View>
      </View>
    </Row>
  );
}
