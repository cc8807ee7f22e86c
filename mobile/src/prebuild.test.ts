/** What `expo prebuild` writes for the two stores. It needs neither platform's SDK. */
import { execSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { dependencies } from "../package.json";

const MODULES = join(__dirname, "../../node_modules");
const project = mkdtempSync(join(tmpdir(), "hotel-invest-prebuild-"));
const written = (path) => readFileSync(join(project, path), "utf8");

beforeAll(() => {
  // In a copy, because prebuild also edits package.json.
  for (const name of ["app.config.ts", "package.json", "assets"])
    cpSync(join(__dirname, "..", name), join(project, name), { recursive: true });
  symlinkSync(MODULES, join(project, "node_modules"));
  execSync("node node_modules/expo/bin/cli prebuild --no-install", {
    cwd: project,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      API_URL: "https://hotels.example.com/api",
    },
    stdio: "pipe",
  });
});
afterAll(() => rmSync(project, { recursive: true }));

test("the iOS app uses scenes, without which iOS 27 ends it at launch", () => {
  expect(written("ios/HotelInvest/Info.plist")).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName/,
  );
});

test("the iOS app asks only for location and photos, with a reason in Chinese too", () => {
  const reasons = (path) =>
    written(`ios/HotelInvest/${path}`)
      .match(/NS\w+UsageDescription/g)
      .sort();
  const used = ["NSLocationWhenInUseUsageDescription", "NSPhotoLibraryUsageDescription"];
  expect(reasons("Info.plist")).toEqual(used);
  expect(reasons("Supporting/zh-Hans.lproj/InfoPlist.strings")).toEqual(used);
});

test("the iOS app may use the passkeys of the backend's host", () => {
  expect(written("ios/HotelInvest/HotelInvest.entitlements")).toContain(
    "webcredentials:hotels.example.com",
  );
});

test("the Android app and its libraries declare only the permissions that it uses", () => {
  const manifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(project, path)));
  const tags = [...manifests, "android/app/src/main/AndroidManifest.xml"].flatMap(
    (path) => written(path).match(/<uses-permission[^>]*>/g) ?? [],
  );
  const nameOf = (tag) => /name="[\w.]*\.(\w+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('node="remove"')).map(nameOf);
  expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "INTERNET",
    // The rest are for event reminders.
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

test("the Android app keeps its session out of backups, and off plain HTTP", () => {
  const manifest = written("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
});
