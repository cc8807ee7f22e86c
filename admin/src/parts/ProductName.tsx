import { PRODUCTS, type ProductId } from "@hotel-invest/common/accounts";
import { useFieldValue } from "react-admin";
import { useWording } from "../language.ts";

export function ProductName({ source }: { source: string }): string {
  const say = useWording();
  const id: ProductId | undefined = useFieldValue({ source });
  return id ? say(PRODUCTS[id].name) : "";
}
