import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CertificationList } from "../../src/screens/certifications/CertificationList";
import { useRenewalReminders } from "../../src/screens/certifications/useRenewalReminders";
import { deviceStore } from "../../src/services/localStores";
import { formatIsoDate } from "../../src/utils/format";
import { createFakeServices } from "../support/fakeServices";
import { launchApp, renderWithApp } from "../support/renderWithApp";

const CERTIFICATION = {
  id: "certification-1",
  name: "BLS",
  issuer: "Example Association",
  issuedOn: "2020-01-01",
  expiresOn: "2099-01-31",
  verifyUrl: null,
  skills: [],
};
const REMINDER = expect.objectContaining({ id: CERTIFICATION.id, date: new Date(2099, 0, 1, 9) });

function ListWithReminders() {
  useRenewalReminders();
  return <CertificationList />;
}

async function renderList({ certification = CERTIFICATION, permission } = {}) {
  const { reminders } = createFakeServices();
  if (permission) reminders.getPermission.mockResolvedValue(permission);
  const { session } = await renderWithApp(ListWithReminders, {
    api: { "GET /certifications": { items: [certification], suggestions: [] } },
    services: { reminders },
  });
  await screen.findByText(certification.issuer);
  return { reminders, session };
}

function expectSchedule(reminders, expectedReminders) {
  return waitFor(() => expect(reminders.replaceAll).toHaveBeenLastCalledWith(expectedReminders));
}

test("a new phone schedules the account's reminders", async () => {
  const { reminders } = await renderList();
  await expectSchedule(reminders, [REMINDER]);
});

test("turning the toggle off cancels the reminders", async () => {
  const { reminders } = await renderList();
  await expectSchedule(reminders, [REMINDER]);
  await act(() => deviceStore.set("remindersEnabled", false));
  await expectSchedule(reminders, []);
});

test("signing out cancels the reminders", async () => {
  const { reminders, session } = await renderList();
  await expectSchedule(reminders, [REMINDER]);
  screen.unmount();
  await session.signOut();
  expect(reminders.replaceAll).toHaveBeenLastCalledWith([]);
});

test("an expiry in under 30 days gets the banner instead of a reminder", async () => {
  const certification = { ...CERTIFICATION, expiresOn: formatIsoDate(new Date()) };
  const { reminders } = await renderList({ certification });
  expect(screen.getByText(/BLS expires today/)).toBeOnTheScreen();
  await expectSchedule(reminders, []);
});

test("the permission is requested once when there is a reminder to set", async () => {
  const { reminders } = await renderList({ permission: { isGranted: false, canAskAgain: true } });
  await screen.findByText(/Notifications are off/);
  await waitFor(() => expect(reminders.requestPermission).toHaveBeenCalledTimes(1));
});

test("with the permission denied, the banner opens the system's settings", async () => {
  const { reminders } = await renderList({ permission: { isGranted: false, canAskAgain: false } });
  fireEvent.press(await screen.findByRole("button", { name: "Turn on" }));
  await waitFor(() => expect(reminders.openSettings).toHaveBeenCalled());
});

test("a press that launches the app opens the certification", async () => {
  const { reminders } = createFakeServices();
  reminders.subscribeToPresses.mockImplementationOnce((onPress) => {
    onPress(CERTIFICATION.id);
    return () => {};
  });
  await launchApp({
    api: { "GET /certifications": { items: [CERTIFICATION], suggestions: [] } },
    services: { reminders },
  });
  expect(await screen.findByRole("heading", { name: "BLS" })).toBeOnTheScreen();
});
