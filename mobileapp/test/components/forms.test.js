import { act, fireEvent, screen } from "@testing-library/react-native";
import { z } from "zod";
import { Button, ControlledField, DateField } from "../../src/components";
import { useZodForm } from "../../src/hooks/useZodForm";
import { accountStore } from "../../src/services/localStores";
import { renderWithApp } from "../support/renderWithApp";

const schema = z.object({
  name: z.string().min(1, "Enter a name"),
  expiresOn: z.iso.date().or(z.literal("")),
});

function ExampleForm({ onSubmit }) {
  const form = useZodForm(schema, {
    defaultValues: { name: "BLS", expiresOn: "" },
    draftKey: "example",
  });
  const submitForm = form.handleSubmit((values) => {
    form.clearDraft();
    onSubmit(values);
  });
  return (
    <>
      <ControlledField control={form.control} name="name" label="Name" />
      <ControlledField control={form.control} name="expiresOn" label="Expires" as={DateField} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  await renderWithApp(<ExampleForm onSubmit={onSubmit} />);
  return onSubmit;
}

async function reopenForm() {
  screen.unmount();
  await accountStore.restore();
  await renderForm();
}

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

test("a field is checked when it is left, not while it is first typed in", async () => {
  await renderForm();
  await typeText("Name", "");
  expect(screen.queryByText("Enter a name")).toBeNull();
  fireEvent(screen.getByLabelText("Name"), "blur");
  expect(await screen.findByText("Enter a name")).toBeOnTheScreen();
});

test("typed values survive closing the app", async () => {
  await renderForm();
  await typeText("Name", "ACLS");
  await reopenForm();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("ACLS");
});

test("a cleared draft does not come back", async () => {
  await renderForm();
  await typeText("Name", "ACLS");
  await pressButton("Save");
  await reopenForm();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("BLS");
});

describe("DateField", () => {
  test("shows how a date was understood and keeps its spelling", async () => {
    await renderForm();
    await typeText("Expires", "5th march 27");
    expect(screen.getByText("Friday, March 5, 2027")).toBeOnTheScreen();
    expect(screen.getByLabelText("Expires")).toHaveDisplayValue("5th march 27");
  });

  test("submits an ambiguous date only after the user picks its meaning", async () => {
    const onSubmit = await renderForm();
    await typeText("Expires", "3/4/2027");
    await pressButton("Save");
    expect(onSubmit).not.toHaveBeenCalled();
    await pressButton("Apr 3, 2027");
    await pressButton("Save");
    expect(onSubmit).toHaveBeenCalledWith({ name: "BLS", expiresOn: "2027-04-03" });
  });

  test("refuses an impossible date in an optional field", async () => {
    const onSubmit = await renderForm();
    await typeText("Expires", "Feb 30 2027");
    await pressButton("Save");
    expect(screen.getByText(/Enter a real date/)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });
});
