import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { Platform } from "react-native";
import { Button, ConfirmDialog, RolePicker, Sheet, SkillPicker } from "../../src/components";
import { openLink } from "../../src/services/links";
import { showUndoToast } from "../../src/services/toasts";
import { renderWithApp } from "../support/renderWithApp";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

const testOnIos = Platform.OS === "ios" ? test : () => {};

const SYSTEM_BACK_EVENT = Platform.select({ ios: "accessibilityEscape", android: "requestClose" });
const EXCEL = { id: "excel", name: "Excel", category: "Office" };

function RemovalSheet({ onUndo }) {
  const [isVisible, setIsVisible] = useState(true);
  function removeSkill() {
    showUndoToast("Excel removed", onUndo);
    setIsVisible(false);
  }
  return (
    <Sheet visible={isVisible} title="Excel" onClose={() => setIsVisible(false)}>
      <Button label="Remove" onPress={removeSkill} />
    </Sheet>
  );
}

describe("Sheet", () => {
  test("closes on the system's back action", async () => {
    await renderWithApp(<RemovalSheet />);
    fireEvent(screen.getByText("Excel"), SYSTEM_BACK_EVENT);
    expect(screen.queryByText("Excel")).toBeNull();
  });

  testOnIos("is hidden for as long as the in-app browser is open", async () => {
    let closeBrowser;
    openBrowserAsync.mockReturnValueOnce(new Promise((resolve) => (closeBrowser = resolve)));
    await renderWithApp(<RemovalSheet />);

    await act(async () => {
      openLink("https://example.com/course");
    });
    expect(screen.getByText("Excel")).not.toBeVisible();

    await act(async () => closeBrowser());
    expect(screen.getByText("Excel")).toBeVisible();
  });

  test("leaves its toast usable after closing", async () => {
    const onUndo = jest.fn();
    await renderWithApp(<RemovalSheet onUndo={onUndo} />);
    fireEvent.press(screen.getByRole("button", { name: "Remove" }));
    fireEvent.press(await screen.findByRole("button", { name: "Undo" }));
    expect(onUndo).toHaveBeenCalledTimes(1);
  });
});

test("ConfirmDialog cancels on the system's back action", async () => {
  const onCancel = jest.fn();
  await renderWithApp(
    <ConfirmDialog title="Delete it?" confirmLabel="Delete" onCancel={onCancel} />,
  );
  fireEvent(screen.getByText("Delete it?"), SYSTEM_BACK_EVENT);
  expect(onCancel).toHaveBeenCalledTimes(1);
});

describe("SkillPicker", () => {
  async function searchSkills(searchText, pickerProps) {
    const onSelect = jest.fn();
    await renderWithApp(<SkillPicker onSelect={onSelect} onClose={jest.fn()} {...pickerProps} />, {
      api: {
        "GET /skills": { items: [EXCEL] },
        "POST /skills": ({ body }) => ({ id: "own-1", name: body.name }),
      },
    });
    fireEvent.changeText(screen.getByLabelText("Search skills"), searchText);
    await screen.findByText("Excel");
    return onSelect;
  }

  test("selects a listed skill", async () => {
    const onSelect = await searchSkills("exc");
    fireEvent.press(screen.getByText("Excel"));
    expect(onSelect).toHaveBeenCalledWith(EXCEL);
  });

  test("creates the typed text as the user's own skill", async () => {
    const onSelect = await searchSkills(" Excavation ");
    fireEvent.press(screen.getByText("Add “Excavation” as your own skill"));
    await waitFor(() => expect(onSelect).toHaveBeenCalledWith({ id: "own-1", name: "Excavation" }));
  });

  test("offers no own skill for a listed name", async () => {
    await searchSkills("excel");
    expect(screen.queryByText(/your own skill/)).toBeNull();
  });

  test("does not select a skill that is already added", async () => {
    const onSelect = await searchSkills("exc", { addedIds: ["excel"] });
    fireEvent.press(screen.getByText("Excel"));
    expect(onSelect).not.toHaveBeenCalled();
  });
});

test("RolePicker selects a matching role", async () => {
  const role = { id: "registered-nurse", name: "Registered Nurse", field: "Nursing" };
  const onSelect = jest.fn();
  await renderWithApp(<RolePicker onSelect={onSelect} onClose={jest.fn()} />, {
    api: { "GET /roles": { items: [role] } },
  });
  fireEvent.changeText(screen.getByLabelText("Search roles"), "nurse");
  fireEvent.press(await screen.findByText("Registered Nurse"));
  expect(onSelect).toHaveBeenCalledWith(role);
});
