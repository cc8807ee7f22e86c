export { EvaluateScreen as default } from "@/features/evaluate/EvaluateScreen";
