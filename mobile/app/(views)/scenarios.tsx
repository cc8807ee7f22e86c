export { ScenariosScreen as default } from "@/features/roi/ScenariosScreen";
