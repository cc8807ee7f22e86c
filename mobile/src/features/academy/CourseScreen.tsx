import type { Lesson } from "@hotel-invest/common/academy";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button, QueryView, Screen, SkeletonRows } from "@/components/ui";
import { FavouriteButton } from "@/features/favourites/FavouriteButton";
import { useStrings } from "@/i18n";
import { useSignedIn } from "@/redux/hooks";
import { openMembership, openSignIn } from "@/services/navigation";
import { useCourseProgressQuery, useCourseQuery } from "./academy.api";
import { academyStrings } from "./academy.strings";
import { CourseOutline } from "./CourseOutline";
import { LessonPlayer } from "./LessonPlayer";
import { isFinished, nextLesson, positionIn } from "./progress.utils";

export function CourseScreen(): ReactElement {
  const strings = useStrings(academyStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const signedIn = useSignedIn();
  const query = useCourseQuery(id);
  const saved = useCourseProgressQuery(id, { skip: !signedIn });
  const [playingId, setPlayingId] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  const progress = saved.currentData?.items ?? [];
  const lessons = query.currentData?.lessons;
  const playing = lessons?.find((lesson) => lesson.id === playingId);

  function choose(lesson: Lesson): void {
    if (!signedIn) return openSignIn(() => setPlayingId(lesson.id));
    setPlayingId(lesson.id);
    if (!lesson.videoUrl) openMembership();
  }

  function actionFor(lesson: Lesson): string {
    if (!signedIn) return strings.signIn;
    if (!lesson.videoUrl) return strings.join;
    return progress.length > 0 ? strings.resume : strings.start;
  }

  async function retry(): Promise<void> {
    await Promise.all([query.refetch(), signedIn && saved.refetch()]);
    setAttempt(attempt + 1);
  }

  const next = lessons && nextLesson(lessons, progress);
  return (
    <Screen
      title={strings.course}
      scroll={false}
      actions={lessons && <FavouriteButton targetType="course" targetId={id} />}
      footer={
        next &&
        !playing?.videoUrl && <Button label={actionFor(next)} onPress={() => choose(next)} />
      }
    >
      {/* Playing before the saved position is known would overwrite it. */}
      {playing?.videoUrl && (
        <QueryView query={saved} skeleton={<View className="aspect-video bg-scrim" />}>
          {() => (
            <LessonPlayer
              key={`${playing.id}:${attempt}`}
              courseId={id}
              lesson={playing}
              startAt={isFinished(playing, progress) ? 0 : positionIn(playing, progress)}
              onRetry={retry}
            />
          )}
        </QueryView>
      )}
      <QueryView
        query={query}
        skeleton={
          <View className="p-4">
            <SkeletonRows />
          </View>
        }
      >
        {(course) => (
          <CourseOutline
            course={course}
            progress={progress}
            playingId={playing?.videoUrl ? playingId : undefined}
            onChoose={choose}
          />
        )}
      </QueryView>
    </Screen>
  );
}
