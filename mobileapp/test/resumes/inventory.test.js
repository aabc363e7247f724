import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { InventoryList } from "../../src/screens/inventory/InventoryList";
import { renderWithApp } from "../support/renderWithApp";

const DATE = "2027-01-05T12:00:00Z";
const EXCEL = {
  skillId: "excel",
  name: "Excel",
  category: "Office",
  level: 80,
  source: "resume",
  updatedAt: DATE,
};
const PAYABLES = { ...EXCEL, skillId: "accounts-payable", name: "Accounts payable" };
const RESUME_CLAIM = {
  source: "resume",
  level: 80,
  claimedAt: DATE,
  reason: "6 years, 3 roles",
  evidence: [{ text: "Built models in Excel", start: 16, end: 21 }],
};

function renderInventory(claims = [RESUME_CLAIM]) {
  return renderWithApp(<InventoryList />, {
    api: {
      "GET /inventory": { items: [EXCEL, PAYABLES] },
      "GET /inventory/excel": { ...EXCEL, claims },
      "GET /skills": { items: [{ id: PAYABLES.skillId }] },
      "PATCH /inventory": {},
    },
  });
}

async function openExcel(claims) {
  const result = await renderInventory(claims);
  fireEvent.press(await screen.findByText("Excel"));
  await screen.findByText(RESUME_CLAIM.reason);
  return result;
}

test("a skill is found by its alias", async () => {
  await renderInventory();

  fireEvent.changeText(await screen.findByLabelText("Search your skills"), "A/P");

  expect(await screen.findAllByText(/^(Excel|Accounts payable)$/)).toEqual([
    screen.getByText(PAYABLES.name),
  ]);
});

test("a skill shows the line that it came from", async () => {
  await openExcel();

  expect(screen.getByText("Built models in Excel")).toBeOnTheScreen();
});

test("a named step sets the level", async () => {
  const { api } = await openExcel();
  fireEvent.press(screen.getByText("Set my level"));

  fireEvent.press(screen.getByRole("radio", { name: "Basic" }));
  fireEvent.press(screen.getByText("Save level"));

  await waitFor(() =>
    expect(api.getRequests("PATCH /inventory")[0].body.skills).toEqual([
      { skillId: "excel", level: 40 },
    ]),
  );
});

test("“Test this skill” opens its assessment", async () => {
  const { onNavigate } = await openExcel();

  fireEvent.press(screen.getByText("Test this skill"));

  expect(onNavigate).toHaveBeenCalledWith("Assessment", { skillId: "excel" });
});

test("a tested skill offers no removal", async () => {
  await openExcel([RESUME_CLAIM, { source: "assessment", level: 70, claimedAt: DATE }]);

  expect(screen.queryByText("Remove")).toBeNull();
});
