import { STAGE_LABELS, type Course } from "@hotel-invest/common/academy";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, SampleBadge, Text } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { academyStrings } from "./academy.strings";

/** The lines under a course's title. */
export function CourseSummary({ course }: { course: Course }): ReactElement {
  const strings = useStrings(academyStrings);
  const say = useWording();
  const minutes = Math.ceil(course.lessons.reduce((sum, { seconds }) => sum + seconds, 0) / 60);
  return (
    <View className="gap-1.5">
      <Text variant="caption">
        {[course.teacher, strings.length(course.lessons.length, minutes)]
          .filter(Boolean)
          .join(" · ")}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={say(STAGE_LABELS[course.stage])} />
        {course.locked && <Badge label={strings.members} tone="primary" />}
        {course.sample && <SampleBadge />}
      </View>
    </View>
  );
}
