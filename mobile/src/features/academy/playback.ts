import type { VideoPlayer } from "expo-video";

interface Playback {
  startAt: number;
  /** The lesson's length, which is the position saved at its end. */
  seconds: number;
  save(positionSec: number): void;
}

const SAVE_EVERY_SECONDS = 5;

/** Resumes at `startAt`, and saves the position as it moves. Returns the function that stops it. */
export function followPlayback(
  player: VideoPlayer,
  { startAt, seconds, save }: Playback,
): () => void {
  let resumed = false;
  let position = startAt;
  let saved = startAt;

  function flush(): void {
    if (position !== saved) save((saved = position));
  }

  function resume(): void {
    if (resumed) return;
    resumed = true;
    player.currentTime = startAt;
    // The player reports no position until it is given an interval.
    player.timeUpdateEventInterval = 1;
    player.play();
  }

  const listeners = [
    player.addListener("statusChange", ({ status }) => status === "readyToPlay" && resume()),
    player.addListener("timeUpdate", ({ currentTime }) => {
      // A player that is still loading or seeking reports 0, which would wipe the saved position.
      if (!resumed || currentTime < 1) return;
      position = Math.min(seconds, Math.round(currentTime));
      if (Math.abs(position - saved) >= SAVE_EVERY_SECONDS) flush();
    }),
    player.addListener("playingChange", ({ isPlaying }) => {
      // At the end the player stops too. Two saves at once could arrive in the wrong order.
      if (!isPlaying && seconds - position > 2) flush();
    }),
    player.addListener("playToEnd", () => {
      position = seconds;
      flush();
    }),
  ];
  if (player.status === "readyToPlay") resume();

  return () => {
    listeners.forEach((listener) => listener.remove());
    player.timeUpdateEventInterval = 0;
    flush();
  };
}
