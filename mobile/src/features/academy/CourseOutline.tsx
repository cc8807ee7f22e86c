import type { Course, Lesson, Progress } from "@hotel-invest/common/academy";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, ListGroup, ListRow, Section, Text, type IconName } from "@/components/ui";
import { useStrings } from "@/i18n";
import { academyStrings } from "./academy.strings";
import { CourseSummary } from "./CourseSummary";
import { formatClock, isFinished, positionIn } from "./progress.utils";

interface CourseOutlineProps {
  course: Course;
  progress: Progress[];
  playingId: string | undefined;
  onChoose(lesson: Lesson): void;
}

export function CourseOutline({
  course,
  progress,
  playingId,
  onChoose,
}: CourseOutlineProps): ReactElement {
  const strings = useStrings(academyStrings);
  const { bottom } = useSafeAreaInsets();

  function stateOf(lesson: Lesson): { icon: IconName; note?: string } {
    if (!lesson.videoUrl) return { icon: "lock-closed-outline" };
    if (isFinished(lesson, progress))
      return { icon: "checkmark-circle-outline", note: strings.finished };
    const position = positionIn(lesson, progress);
    return {
      icon: "play-circle-outline",
      note: position > 0 ? strings.watchedTo(formatClock(position)) : undefined,
    };
  }

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
      <View className="gap-3 p-4">
        <Text variant="title" role="heading">
          {course.title}
        </Text>
        <CourseSummary course={course} />
        {course.description ? <Text tone="muted">{course.description}</Text> : null}
        <Section title={strings.lessons}>
          <ListGroup>
            {course.lessons.map((lesson, index) => {
              const { icon, note } = stateOf(lesson);
              const playing = lesson.id === playingId;
              return (
                <ListRow
                  key={lesson.id}
                  className={playing ? "bg-accent" : undefined}
                  leading={
                    <Icon name={icon} size={24} color={playing ? "primary" : "muted-foreground"} />
                  }
                  title={`${index + 1}. ${lesson.title}`}
                  subtitle={note}
                  trailing={<Text variant="caption">{formatClock(lesson.seconds)}</Text>}
                  onPress={() => onChoose(lesson)}
                />
              );
            })}
          </ListGroup>
        </Section>
      </View>
    </ScrollView>
  );
}
