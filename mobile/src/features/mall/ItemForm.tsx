import { mallItemInputSchema, type MallItem } from "@hotel-invest/common/mall";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import {
  Button,
  confirm,
  FormError,
  Segmented,
  SelectField,
  TextField,
  toast,
  useLeaveGuard,
  useZodForm,
  YuanField,
} from "@/components/ui";
import { isLocalPhoto, PhotoPickerField } from "@/features/uploads/PhotoPickerField";
import { useStrings } from "@/i18n";
import { useOnline } from "@/redux/hooks";
import { goBack } from "@/services/navigation";
import { uploadImage } from "@/services/upload";
import { useSaveMallItemMutation } from "./mall.api";
import { mallStrings } from "./mall.strings";
import { shopStrings } from "./shop.strings";
import { useCategoryOptions } from "./useCategoryOptions";

// Until the form is saved, a photo may still be a file on the phone.
const formSchema = mallItemInputSchema.safeExtend({ photoUrls: z.array(z.string()).default([]) });

const BLANK = {
  kind: "product" as const,
  title: "",
  description: "",
  priceFromCents: null,
  photoUrls: [],
};

export function ItemForm({ item }: { item?: MallItem }): ReactElement {
  const strings = useStrings(shopStrings);
  const labels = useStrings(mallStrings);
  const online = useOnline();
  const [saveItem] = useSaveMallItemMutation();
  const form = useZodForm(formSchema, item ?? BLANK);
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });
  const { kinds, categories } = useCategoryOptions(kind);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  /** Each goes into the form once it is up, so a second try doesn't send it again. */
  async function uploadPhotos(photos: string[]): Promise<string[]> {
    const urls = [...photos];
    for (const [index, photo] of photos.entries()) {
      if (!isLocalPhoto(photo)) continue;
      urls[index] = await uploadImage(photo);
      form.setValue("photoUrls", [...urls]);
    }
    return urls;
  }

  const submit = form.submit(async (values, key) => {
    if (item?.status === "live" && !(await confirm(strings.reviewAgain))) return;
    const data = { ...values, photoUrls: await uploadPhotos(values.photoUrls) };
    await saveItem({ id: item?.id, data, key }).unwrap();
    toast(strings.submitted);
    allowLeaving();
    goBack();
  });

  return (
    <>
      <Segmented
        label={labels.kind}
        options={kinds}
        value={kind}
        onChange={(chosen) => form.setValue("kind", chosen, { shouldDirty: true })}
      />
      <SelectField control={control} name="category" label={labels.category} options={categories} />
      <TextField control={control} name="title" label={strings.itemTitle} />
      <YuanField
        control={control}
        name="priceFromCents"
        label={strings.price}
        hint={strings.priceHint}
      />
      <TextField control={control} name="description" label={strings.description} multiline />
      <PhotoPickerField control={control} name="photoUrls" label={strings.photos} />
      <FormError form={form} />
      <Button
        label={strings.submit}
        disabled={!online}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}
