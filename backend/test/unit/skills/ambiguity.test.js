import { describe, expect, it } from "vitest";
import { findSkillMentions } from "../../../src/reading/skills/mentions.js";
import { findSkillIds, taxonomy } from "./fixtures.js";

describe("ambiguous terms", () => {
  it.each([
    ["Services written in Go", "go"],
    ["Python, R or SQL", "r"],
    ["Excel experience", "excel"],
    ["Reports in Word and Excel", "word"],
    ["C/C++", "c"],
    ["German (B2)", "german"],
    ["Russian is a plus", "russian"],
    ["Charted in Epic", "epic"],
  ])("accepts the term in %j", (text, expectedId) => {
    expect(findSkillIds(text)).toContain(expectedId);
  });

  it.each([
    "Go above and beyond",
    "You excel in a busy shop",
    "Graduated in Spring 2021",
    "We raised a Series C round",
    "Briefed C-level buyers",
    "Worked with Chef Moreau",
    "READY TO GO ANYWHERE",
  ])("finds no skill in %j", (text) => {
    expect(findSkillIds(text)).toEqual([]);
  });

  it("accepts a whole item of a skills list", () => {
    expect(findSkillIds("Go", { isList: true })).toEqual(["go"]);
  });

  it("rejects a software product in a list of another trade's skills", () => {
    const skillIds = findSkillIds("Conduit bending, Brazing, Airflow, Blueprint reading", {
      isList: true,
    });
    expect(skillIds).toEqual(["conduit-bending", "brazing", "blueprint-reading"]);
  });

  it.each([
    ["Kubernetes, Terraform and Python", "google-cloud"],
    ["Clinical trials, informed consent and pharmacovigilance", "good-clinical-practice"],
  ])("reads a shared term by the rest of the document: %j", (otherText, expectedId) => {
    const [, [mention]] = findSkillMentions(
      [{ text: otherText }, { text: "Knowledge of GCP" }],
      taxonomy,
    );
    expect(mention.skillId).toBe(expectedId);
  });
});
