import { act, waitFor } from "@testing-library/react-native";
import { useTourDoneSync } from "../../src/hooks/useTourDone";
import { ME_QUERY_KEY } from "../../src/services/accountApi";
import { renderWithApp } from "../support/renderWithApp";

function SignedInScreen() {
  useTourDoneSync();
  return null;
}

function renderAccount(tourDone, updateMe) {
  return renderWithApp(SignedInScreen, { user: { tourDone }, api: { "PATCH /me": updateMe } });
}

test("an account that has tourDone gets no request", async () => {
  const updateMe = jest.fn();
  await renderAccount(true, updateMe);
  expect(updateMe).not.toHaveBeenCalled();
});

test("a failed request is repeated after the account is next read", async () => {
  const updateMe = jest
    .fn()
    .mockRejectedValueOnce(new Error("Network Error"))
    .mockResolvedValue({});
  const { queryClient } = await renderAccount(false, updateMe);
  await waitFor(() => expect(updateMe).toHaveBeenCalledTimes(1));

  await act(() => queryClient.refetchQueries({ queryKey: ME_QUERY_KEY }));

  await waitFor(() => expect(queryClient.getQueryData(ME_QUERY_KEY).tourDone).toBe(true));
});
