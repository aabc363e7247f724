import { describe, expect, it } from "vitest";
import { assertEnglish } from "../../../src/reading/language.js";

describe("assertEnglish", () => {
  it.each([
    ["prose", "We need a nurse who has worked on a busy ward and enjoys teaching."],
    ["product names only", "Kubernetes Terraform AWS GCP nginx redis numpy scipy pytorch jQuery"],
    ["foreign employers", "Analyst, Banco de la Sierra. Universidad de los Llanos. SQL, SAP, IFRS"],
    ["an empty text", ""],
  ])("accepts %s", (_description, text) => {
    expect(() => assertEnglish(text)).not.toThrow();
  });

  it.each([
    [
      "Spanish",
      "Buscamos una enfermera con experiencia en el cuidado de los pacientes del centro.",
    ],
    ["German", "Wir suchen eine Buchhalterin, die mit uns und für unsere Kunden arbeitet."],
    ["Russian", "Ищем бухгалтера с опытом работы в Excel."],
    ["Chinese", "我们正在招聘一名有经验的会计师,熟悉 Excel。"],
  ])("refuses %s", (_language, text) => {
    expect(() => assertEnglish(text)).toThrow(expect.objectContaining({ code: "not_english" }));
  });
});
