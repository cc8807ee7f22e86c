import type { ExpoConfig } from "expo/config";

const APP_ID = "com.hotelinvest.app";
const ICON_GROUND = "#0a7662";
const { API_URL, GOOGLE_MAPS_API_KEY } = process.env;

const config: ExpoConfig = {
  name: "Hotel Invest",
  slug: "hotel-invest",
  scheme: "hotelinvest",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { "zh-Hans": "./assets/zh-Hans.json" },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: API_URL ? [`webcredentials:${new URL(API_URL).hostname}`] : [],
  },
  android: {
    package: APP_ID,
    // The session token is stored unencrypted, so it must stay out of cloud backups.
    allowBackup: false,
    // Expo's template declares these. Photos come through the system's picker, which needs none.
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: ICON_GROUND },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-video",
    "expo-notifications",
    ["expo-localization", { supportedLocales: ["en", "zh-Hans"] }],
    ["expo-splash-screen", { image: "./assets/icon.png", backgroundColor: ICON_GROUND }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your position places the pin on the site you are visiting.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos for your listings and chats.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { apiUrl: API_URL, googleMapsApiKey: GOOGLE_MAPS_API_KEY },
};

export default config;
