import "./src/services/zod-setup";
import "expo-router/entry";
