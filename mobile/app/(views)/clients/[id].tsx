export { ClientResultScreen as default } from "@/features/clients/ClientResultScreen";
