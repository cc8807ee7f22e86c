export { MembershipScreen as default } from "@/features/membership/MembershipScreen";
