import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  Button,
  FilterChips,
  GapBar,
  Quote,
  ReadinessRing,
  Select,
  Slider,
  SwitchRow,
} from "../../src/components";
import { COLORS } from "../../src/constants/theme";
import { renderWithApp, setOffline } from "../support/renderWithApp";

const OPTIONS = [
  { value: "US-OH", label: "Ohio" },
  { value: "US-TX", label: "Texas" },
];

describe("Button", () => {
  test("ignores presses while loading", async () => {
    const onPress = jest.fn();
    await renderWithApp(<Button loading label="Save" onPress={onPress} />);
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    expect(onPress).not.toHaveBeenCalled();
  });

  test("is disabled and labelled Offline when it requires the network", async () => {
    await renderWithApp(<Button requiresNetwork label="Upload" />);
    await setOffline(true);
    expect(screen.getByRole("button", { name: /Offline/ })).toBeDisabled();
  });

  test("works offline when it does not require the network", async () => {
    const onPress = jest.fn();
    await renderWithApp(<Button label="Next" onPress={onPress} />);
    await setOffline(true);
    fireEvent.press(screen.getByRole("button", { name: "Next" }));
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe("Slider", () => {
  async function incrementFrom(value) {
    const onChange = jest.fn();
    await renderWithApp(<Slider label="Level" step={5} value={value} onChange={onChange} />);
    fireEvent(screen.getByLabelText("Level"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    return onChange;
  }

  test("moves one step for a screen reader", async () => {
    expect(await incrementFrom(60)).toHaveBeenCalledWith(65);
  });

  test("stops at its maximum", async () => {
    expect(await incrementFrom(100)).not.toHaveBeenCalled();
  });
});

test("FilterChips marks only the chosen option", async () => {
  await renderWithApp(<FilterChips label="Region" options={OPTIONS} value="US-TX" />);
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent("Texas");
});

test("Select reports the value chosen in the system's picker", async () => {
  const onChange = jest.fn();
  await renderWithApp(
    <Select label="Region" options={OPTIONS} value="US-OH" onChange={onChange} />,
  );
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Region: Ohio" }));
  fireEvent(screen.getByLabelText("Region"), "valueChange", "US-TX", 1);
  expect(onChange).toHaveBeenCalledWith("US-TX");
});

test("SwitchRow toggles when its title is pressed", async () => {
  const onChange = jest.fn();
  await renderWithApp(<SwitchRow title="Reminders" value onChange={onChange} />);
  fireEvent.press(screen.getByText("Reminders"));
  expect(onChange).toHaveBeenCalledWith(false);
});

test("Quote highlights exactly its range", async () => {
  await renderWithApp(<Quote text="Led wound care rounds" start={4} end={14} />);
  expect(screen.getByText("wound care")).toHaveStyle({ backgroundColor: COLORS.highlight });
});

test("GapBar has a spoken summary", async () => {
  await renderWithApp(<GapBar level={35} minLevel={60} status="partial" />);
  expect(screen.getByRole("img")).toHaveAccessibleName("Your level is 35. The job needs 60.");
});

test("ReadinessRing has a spoken summary", async () => {
  await renderWithApp(<ReadinessRing value={58} />);
  expect(screen.getByRole("img")).toHaveAccessibleName("58% ready");
});
