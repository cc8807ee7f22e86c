import { EventEmitter } from "node:events";
import { followPlayback } from "./playback";
import { nextLesson } from "./progress.utils";

/** Like expo-video's player, it reports no position until it has an interval. */
function play(startAt) {
  const events = new EventEmitter();
  const player = {
    status: "loading",
    currentTime: 0,
    timeUpdateEventInterval: 0,
    play: jest.fn(),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  const saved = [];
  const stop = followPlayback(player, {
    startAt,
    seconds: 300,
    save: (position) => saved.push(position),
  });
  const report = (...times) => {
    for (const currentTime of times) {
      if (player.timeUpdateEventInterval > 0) events.emit("timeUpdate", { currentTime });
    }
  };
  const ready = () => events.emit("statusChange", { status: "readyToPlay" });
  return { player, events, saved, stop, report, ready };
}

test("field case Video: saved at 120 s, a report of 0 and then 118 never stores 0", () => {
  const { player, events, saved, stop, report, ready } = play(120);
  ready();
  expect(player.currentTime).toBe(120);
  expect(player.timeUpdateEventInterval).toBeGreaterThan(0);
  report(0);
  events.emit("playingChange", { isPlaying: false });
  report(118, 0.02);
  stop();
  expect(saved).toEqual([118]);
  expect(player.timeUpdateEventInterval).toBe(0);
});

test("leaving before the video has loaded saves nothing", () => {
  const { saved, stop } = play(120);
  stop();
  expect(saved).toEqual([]);
});

test("the position is saved every five seconds, on a pause, after a seek back, and at the end", () => {
  const { player, events, saved, report, ready } = play(0);
  ready();
  report(1, 2, 3, 4, 5, 6, 7);
  events.emit("playingChange", { isPlaying: false });
  report(200, 40);
  player.currentTime = 40;
  ready();
  expect(player.currentTime).toBe(40);
  events.emit("playToEnd");
  expect(saved).toEqual([5, 7, 200, 40, 300]);
});

test("learning continues at the lesson watched last, or the next unfinished one", () => {
  const lessons = ["a", "b", "c"].map((id) => ({ id, seconds: 100 }));
  const after = (...watched) =>
    nextLesson(
      lessons,
      watched.map(([lessonId, positionSec], day) => ({
        lessonId,
        positionSec,
        updatedAt: `2027-01-0${day + 1}`,
      })),
    ).id;
  expect(after()).toBe("a");
  expect(after(["a", 10], ["b", 10])).toBe("b");
  expect(after(["a", 10], ["b", 100])).toBe("c");
  expect(after(["b", 10], ["c", 99])).toBe("a");
});
