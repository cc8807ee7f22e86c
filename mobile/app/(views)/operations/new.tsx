export { NewEntryScreen as default } from "@/features/operations/NewEntryScreen";
