export { EditEntryScreen as default } from "@/features/operations/EditEntryScreen";
