import { productOfferSchema, PRODUCTS, type Product } from "@hotel-invest/common/accounts";
import SellOutlined from "@mui/icons-material/SellOutlined";
import type { ReactElement } from "react";
import { BooleanField, BooleanInput, DataTable, EditButton, List } from "react-admin";
import { useWording } from "../../language.ts";
import { FreshEdit } from "../../parts/FreshEdit.tsx";
import { YuanField, YuanInput } from "../../parts/money.tsx";
import { ProductName } from "../../parts/ProductName.tsx";
import { RecordForm } from "../../parts/RecordForm.tsx";
import type { ConsoleSection } from "../../section.ts";

function ProductList(): ReactElement {
  const say = useWording();
  return (
    <List pagination={false}>
      <DataTable>
        <DataTable.Col source="name">
          <ProductName source="id" />
        </DataTable.Col>
        <DataTable.Col<Product>
          source="description"
          render={({ id }) => say(PRODUCTS[id].description)}
        />
        <DataTable.Col source="id" />
        <DataTable.Col source="priceCents" field={YuanField} align="right" />
        <DataTable.Col source="onSale" field={BooleanField} />
        <DataTable.Col>
          <EditButton />
        </DataTable.Col>
      </DataTable>
    </List>
  );
}

function ProductEdit(): ReactElement {
  return (
    <FreshEdit title={<ProductName source="id" />} sx={{ maxWidth: 480 }}>
      <RecordForm schema={productOfferSchema} actions={null}>
        <YuanInput source="priceCents" helperText="resources.products.priceNote" />
        <BooleanInput source="onSale" />
      </RecordForm>
    </FreshEdit>
  );
}

export const productsSection: ConsoleSection = {
  order: 85,
  resources: [{ name: "products", icon: SellOutlined, list: ProductList, edit: ProductEdit }],
  strings: {
    resources: {
      products: {
        name: { en: "Products and prices", zh: "产品与价格" },
        priceNote: {
          en: "The price that the app shows. A store charges what is set in the store.",
          zh: "应用中显示的价格。应用商店的实际扣款以商店设置为准。",
        },
        fields: {
          name: { en: "Product", zh: "产品" },
          description: { en: "What it gives", zh: "权益" },
          id: { en: "Product id", zh: "产品 ID" },
          priceCents: { en: "Price", zh: "价格" },
          onSale: { en: "On sale", zh: "在售" },
        },
      },
    },
  },
};
