export { CourseScreen as default } from "@/features/academy/CourseScreen";
