import { expect, test } from "vitest";
import { findDegrees } from "../../../src/reading/degrees.js";

test.each([
  ["High school diploma required", "secondary", null],
  ["Diploma in Practical Nursing", "certificate", "Practical Nursing"],
  ["Associate of Applied Science in Welding", "associate", "Welding"],
  ["Bachelor's degree in Accounting or a related field", "bachelor", "Accounting"],
  ["BSN preferred", "bachelor", "Nursing"],
  ["Master of Engineering (MEng) in Robotics", "master", "Robotics"],
  ["MS in Statistics", "master", "Statistics"],
  ["Ph.D. in Marketing 2019", "doctorate", "Marketing"],
])("reads %s", (text, level, subject) => {
  expect(findDegrees(text)).toMatchObject([{ level, subject }]);
});

test.each(["MS Office", "Boston, MA", "Sales Associate", "Scrum Master", "a high degree of care"])(
  "finds no degree in %s",
  (text) => {
    expect(findDegrees(text)).toEqual([]);
  },
);

test("tells a degree from a state in an education section", () => {
  const degrees = findDegrees("MA History, Elm College, Salem, MA", { isEducationContext: true });
  expect(degrees).toMatchObject([{ level: "master", subject: "History", start: 0 }]);
});

test("ends a subject that runs into the school's name", () => {
  const [degree] = findDegrees("BS Business Management Elm University", {
    isEducationContext: true,
  });
  expect(degree.subject).toBe("Business Management");
});
