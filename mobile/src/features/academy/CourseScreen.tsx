import type { Lesson } from "@hotel-invest/common/academy";
import { useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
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
import { isFinished, nextLesson, resumeAt } from "./progress.utils";
import { useProgress } from "./useProgress";

const RENEW_AT_MOST_EVERY_MS = 60_000;

export function CourseScreen(): ReactElement {
  const strings = useStrings(academyStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const signedIn = useSignedIn();
  const query = useCourseQuery(id);
  const saved = useCourseProgressQuery(id, { skip: !signedIn });
  const [playingId, setPlayingId] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  const renewedAt = useRef(0);
  const progress = useProgress(id, saved.currentData?.items);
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

  /** A video's link expires, so a failure is first met with a fresh one. */
  function renewLink(): void {
    if (Date.now() - renewedAt.current < RENEW_AT_MOST_EVERY_MS) return;
    renewedAt.current = Date.now();
    void retry();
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
              startAt={resumeAt(playing, progress)}
              wasFinished={isFinished(playing, progress)}
              onError={renewLink}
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
