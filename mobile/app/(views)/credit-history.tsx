export { CreditHistoryScreen as default } from "@/features/membership/CreditHistoryScreen";
