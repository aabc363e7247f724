import { useMutation } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { Button, Text } from "../../src/components";
import { api } from "../../src/services/api";
import { failWith } from "../support/fakeApi";
import { renderWithApp } from "../support/renderWithApp";

const refuseInput = failWith(400, { code: "invalid_input", message: "Enter a title" });

function SaveButton({ meta }) {
  const mutation = useMutation({ mutationFn: () => api.post("/notes"), meta });
  return (
    <>
      <Button label="Save" onPress={mutation.mutate} />
      {(mutation.isSuccess || mutation.isError) && <Text>Settled</Text>}
    </>
  );
}

async function runMutation(handler, meta) {
  const app = await renderWithApp(<SaveButton meta={meta} />, { api: { "POST /notes": handler } });
  fireEvent.press(screen.getByText("Save"));
  await screen.findByText("Settled", { includeHiddenElements: true });
  return app;
}

test("a success refetches active queries", async () => {
  const app = await runMutation({});
  expect(app.api.getRequests("GET /me")).toHaveLength(1);
});

test("meta opts out of the refetch", async () => {
  const app = await runMutation({}, { refetch: false });
  expect(app.api.getRequests("GET /me")).toHaveLength(0);
});

test("a failure shows the server's message in a toast", async () => {
  await runMutation(refuseInput);
  expect(screen.getByText("Enter a title")).toBeOnTheScreen();
});

test("meta opts out of the toast", async () => {
  await runMutation(refuseInput, { errorToast: false });
  expect(screen.queryByText("Enter a title")).toBeNull();
});

test("a 402 opens the upgrade sheet with the limit that was met", async () => {
  await runMutation(
    failWith(402, { code: "plan_limit", feature: "coach", message: "No messages left." }),
  );
  expect(screen.getByText("Stepwell Premium")).toBeOnTheScreen();
  expect(screen.getByText("No messages left.")).toBeOnTheScreen();
});
