import { centsSchema } from "@hotel-invest/common";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { z } from "zod";
import { launchApp } from "@/test/app";
import { disk } from "@/test/disk";
import { Button, FormError, NumberField, Screen, SelectField, useZodForm, YuanField } from "..";

const schema = z.object({ radiusKm: z.int(), rentCents: centsSchema, rooms: z.int().optional() });
const RADII = [2, 3, 4, 5].map((value) => ({ value, label: `${value} km` }));

async function openForm(save = jest.fn()) {
  function Form() {
    const form = useZodForm(schema, { radiusKm: 2, rentCents: 100, rooms: 80 });
    return (
      <Screen title="Form">
        <SelectField control={form.control} name="radiusKm" label="Radius" options={RADII} />
        <YuanField control={form.control} name="rentCents" label="Rent" />
        <NumberField control={form.control} name="rooms" label="Rooms" />
        <FormError form={form} />
        <Button label="Save" onPress={form.submit((values) => save(values))} />
        <Button label="Fill" onPress={() => form.setValue("rentCents", 4250)} />
      </Screen>
    );
  }
  await launchApp("/form", { form: Form });
  return save;
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (label) => fireEvent.press(screen.getByText(label));
const saved = (save, values) =>
  waitFor(() => expect(save).toHaveBeenLastCalledWith(expect.objectContaining(values)));

test('field case Picker: when iOS hands back "3", the choice stays and the request has a number', async () => {
  const save = await openForm();
  fireEvent.press(screen.getByLabelText("Radius: 2 km"));
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "3", 1);
  press("Done");
  expect(screen.getByLabelText("Radius: 3 km")).toBeTruthy();
  press("Save");
  await saved(save, { radiusKm: 3 });
});

test("field case Typing: yuan become fen, and the text stays as it was typed", async () => {
  const save = await openForm();
  for (const [text, rentCents] of [
    ["３００。５", 30050],
    ["1,200", 120000],
    ["19.99", 1999],
    ["300万", 3e8],
    ["7.", 700],
  ]) {
    type("Rent", text);
    press("Save");
    await saved(save, { rentCents });
    expect(screen.getByLabelText("Rent")).toHaveDisplayValue(text);
  }
  press("Fill");
  await screen.findByDisplayValue("42.5");
});

test("field case Typing: an unreadable or blank amount is an inline error, not 0", async () => {
  const save = await openForm();
  type("Rent", "1。2。3");
  press("Save");
  await screen.findByText(/^Enter an amount/);
  expect(screen.getByLabelText("Rent")).toHaveDisplayValue("1。2。3");
  type("Rent", "");
  await screen.findByText("This is required");
  expect(save).not.toHaveBeenCalled();
});

test("an emptied optional number is left out, and its default doesn't come back", async () => {
  const save = await openForm();
  type("Rooms", "");
  press("Save");
  await waitFor(() => expect(save).toHaveBeenCalledWith({ radiusKm: 2, rentCents: 100 }));
  expect(screen.getByLabelText("Rooms")).toHaveDisplayValue("");
});

test("the server's refusal shows beside the field that it names, or else by the button", async () => {
  const refusal = (fields) => ({ status: 400, code: "bad_input", message: "Not accepted", fields });
  const save = jest
    .fn()
    .mockRejectedValueOnce(refusal({ rooms: "Too many rooms" }))
    .mockRejectedValueOnce(refusal({ pin: "At sea" }));
  await openForm(save);
  press("Save");
  await screen.findByText("Too many rooms");
  expect(screen.queryByText("Not accepted")).toBeNull();
  press("Save");
  await screen.findByText("Not accepted");
});

test("in Chinese, 万 can be added without leaving the number pad", async () => {
  disk.set("persist:settings", JSON.stringify({ language: '"zh"' }));
  const save = await openForm();
  fireEvent(screen.getByLabelText("Rent"), "focus");
  type("Rent", "2500");
  fireEvent.press(await screen.findByText("万"));
  await screen.findByText("¥2,500万");
  press("Save");
  await saved(save, { rentCents: 2_500_000_000 });
});
