export { PublishScreen as default } from "@/features/publishing/PublishScreen";
