export { RunAgainScreen as default } from "@/features/evaluate/RunAgainScreen";
