import { expect, test } from "vitest";
import { listSkillIdsToRemove } from "../review.js";

const POSTGRESQL = { skillId: "postgresql", confidence: 0.9 };
const MYSQL = { skillId: "mysql", confidence: 0.9 };
const SQL = { skillId: "sql", confidence: 0.85, impliedBy: ["postgresql", "mysql"] };

test("an implied skill goes with the last skill that implies it", () => {
  expect(listSkillIdsToRemove([POSTGRESQL, SQL], "postgresql")).toEqual(["postgresql", "sql"]);
});

test("an implied skill stays while another skill implies it", () => {
  expect(listSkillIdsToRemove([POSTGRESQL, MYSQL, SQL], "postgresql")).toEqual(["postgresql"]);
});

test("an implied skill stays once the user has vouched for it", () => {
  const skills = [POSTGRESQL, { ...SQL, confidence: 1 }];

  expect(listSkillIdsToRemove(skills, "postgresql")).toEqual(["postgresql"]);
});
