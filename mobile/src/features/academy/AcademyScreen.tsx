import {
  COURSE_STAGES,
  STAGE_LABELS,
  type Course,
  type CourseStage,
} from "@hotel-invest/common/academy";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  Card,
  Chips,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  Text,
  type IconName,
} from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useCoursesInfiniteQuery } from "./academy.api";
import { academyStrings } from "./academy.strings";
import { CourseSummary } from "./CourseSummary";

const STAGE_ICONS: Record<CourseStage, IconName> = {
  invest: "trending-up-outline",
  finance: "wallet-outline",
  build: "construct-outline",
  manage: "speedometer-outline",
  exit: "exit-outline",
};

function CourseCard({ course }: { course: Course }): ReactElement {
  return (
    <Card className="flex-row items-center" onPress={() => router.push(ROUTES.course(course.id))}>
      <View className="h-16 w-16 items-center justify-center rounded-lg bg-accent">
        <Icon name={STAGE_ICONS[course.stage]} size={28} color="primary" />
      </View>
      <View className="flex-1 gap-1">
        <Text className="font-semibold" numberOfLines={2}>
          {course.title}
        </Text>
        <CourseSummary course={course} />
      </View>
    </Card>
  );
}

export function AcademyScreen(): ReactElement {
  const strings = useStrings(academyStrings);
  const say = useWording();
  const [stage, setStage] = useState<CourseStage | null>(null);
  const stages = [
    { value: null, label: strings.all },
    ...COURSE_STAGES.map((value) => ({ value, label: say(STAGE_LABELS[value]) })),
  ];
  return (
    <Screen title={strings.title} scroll={false}>
      <PagedList
        query={useCoursesInfiniteQuery(stage)}
        keyOf={({ id }) => id}
        renderItem={(course) => <CourseCard course={course} />}
        header={<Chips label={strings.stage} options={stages} value={stage} onChange={setStage} />}
        empty={
          <EmptyState icon="school-outline" title={strings.empty} message={strings.emptyHint} />
        }
      />
    </Screen>
  );
}
