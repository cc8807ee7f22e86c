import { finishingSecond, type Lesson } from "@hotel-invest/common/academy";
import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useLayoutEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Notice } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useAppDispatch, useAppSelector, useOnline } from "@/redux/hooks";
import { selectOwnerId } from "@/redux/session.slice";
import { absoluteUrl } from "@/services/config";
import { academyStrings } from "./academy.strings";
import { followPlayback } from "./playback";
import { keepProgress } from "./useProgress";

interface LessonPlayerProps {
  courseId: string;
  lesson: Lesson;
  startAt: number;
  wasFinished: boolean;
  onError(): void;
  /** Should fetch a fresh URL, and mount the player anew. */
  onRetry(): void;
}

export function LessonPlayer({ onError, onRetry, ...props }: LessonPlayerProps): ReactElement {
  const strings = useStrings(academyStrings);
  // Held from the first render, so that a newly signed URL or a saved position doesn't restart it.
  const [{ courseId, lesson, startAt, wasFinished }] = useState(props);
  const player = useVideoPlayer(lesson.videoUrl && absoluteUrl(lesson.videoUrl));
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const [dispatch, online] = [useAppDispatch(), useOnline()];
  const [ownerId] = useState(useAppSelector(selectOwnerId));
  // A layout effect is cleaned up before the player is released.
  useLayoutEffect(() => {
    let finished = wasFinished;
    function save(positionSec: number): void {
      finished ||= positionSec >= finishingSecond(lesson);
      dispatch(keepProgress(ownerId, { courseId, lessonId: lesson.id, positionSec, finished }));
    }
    return followPlayback(player, { startAt, seconds: lesson.seconds, save });
  }, [player, courseId, lesson, startAt, wasFinished, dispatch, ownerId]);
  useEventListener(player, "statusChange", (change) => change.status === "error" && onError());
  return (
    <View>
      <View className="aspect-video bg-scrim">
        <VideoView
          player={player}
          nativeControls
          playsInline
          style={{ width: "100%", height: "100%" }}
        />
      </View>
      {status === "error" && (
        <Notice
          tone="destructive"
          className="rounded-none"
          message={strings.cannotPlay}
          action={{ label: strings.retry, onPress: onRetry }}
        />
      )}
      {!online && status !== "error" && (
        <Notice tone="warning" className="rounded-none" message={strings.notSaved} />
      )}
    </View>
  );
}
