export { UnknownAddressScreen as default } from "@/screens/UnknownAddressScreen";
