export { OperationsScreen as default } from "@/features/operations/OperationsScreen";
