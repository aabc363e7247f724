import { strToU8, zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { buildDocx } from "../../../../dev/documents/buildDocx.js";
import { buildPdf, buildPositionedPdf } from "../../../../dev/documents/buildPdf.js";
import { extractDocument } from "../../../src/reading/documents/extractDocument.js";
import { buildCompoundFile, buildGigabyteDocx, buildProtectedPdf } from "../../support/badFiles.js";

const MEGABYTE = 2 ** 20;
const TEXT =
  "Renée Müller\nCafé manager – “the best” of the region’s five shops, from 2019 to 2021";
const PNG_START =
  "89504e470d0a1a0a0000000d49484452000000010000000108060000001f15c4890000000049444154";

describe("format", () => {
  test.each([
    ["pdf", () => buildPdf(TEXT)],
    ["docx", () => buildDocx(TEXT)],
    ["text", () => Buffer.from(TEXT)],
  ])("recognises %s by its content", async (format, buildFile) => {
    expect(await extractDocument(await buildFile())).toMatchObject({ format });
  });

  test.each(["GIFT OKAFOR", "BMW technician"])(
    "reads text that starts with %s as text",
    async (start) => {
      expect(await extractDocument(Buffer.from(`${start}\n${TEXT}`))).toMatchObject({
        format: "text",
      });
    },
  );

  test("reads a PDF with bytes before its signature", async () => {
    const buffer = Buffer.concat([Buffer.from("\r\n"), await buildPdf(TEXT)]);
    expect(await extractDocument(buffer)).toMatchObject({ format: "pdf" });
  });

  test.each(["utf-8", "utf-16le", "utf-16be", "windows-1252"])("decodes %s", async (encoding) => {
    const { text } = await extractDocument(iconv.encode(TEXT, encoding, { addBOM: true }));
    expect(text).toBe(TEXT);
  });
});

describe("refusals", () => {
  test.each([
    ["an empty file", "empty_file", () => Buffer.alloc(0)],
    ["blank text", "empty_file", () => Buffer.from(" \r\n\t\n")],
    ["a DOCX without text", "no_text", () => buildDocx("")],
    ["a picture", "no_text", () => Buffer.from(PNG_START.padEnd(400, "01"), "hex")],
    ["a truncated PDF", "damaged_file", async () => (await buildPdf(TEXT)).subarray(0, 200)],
    ["a truncated DOCX", "damaged_file", async () => (await buildDocx(TEXT)).subarray(0, 3000)],
    ["a protected PDF", "password_protected", buildProtectedPdf],
    ["a protected DOCX", "password_protected", () => buildCompoundFile("EncryptedPackage")],
    ["a .doc file", "legacy_word_file", () => buildCompoundFile("WordDocument")],
    ["RTF", "unsupported_type", () => Buffer.from("{\\rtf1\\ansi Jo Reed}")],
    ["a web page", "unsupported_type", () => Buffer.from("<!DOCTYPE html><p>Jo Reed</p>")],
    ["another archive", "unsupported_type", () => Buffer.from(zipSync({ "a.txt": strToU8(TEXT) }))],
    ["a PDF of 3,000 pages", "too_many_pages", () => buildPositionedPdf(Array(3000).fill([]))],
    ["one 5 MB line", "too_much_text", () => Buffer.alloc(5 * MEGABYTE, "a")],
    ["a DOCX that unpacks to a gigabyte", "unpacks_too_large", () => buildGigabyteDocx()],
  ])("refuses %s as %s", async (_description, code, buildFile) => {
    await expect(extractDocument(await buildFile())).rejects.toMatchObject({
      name: "ReadingError",
      code,
    });
  });

  test("names the size limit for a file one byte over it", async () => {
    const extraction = extractDocument(Buffer.alloc(5 * MEGABYTE + 1, "a"));
    await expect(extraction).rejects.toThrow("File too large (max 5 MB)");
  });

  test("says that no text was found in a PDF without a text layer", async () => {
    await expect(extractDocument(await buildPdf(""))).rejects.toThrow(/^No text found/);
  });
});
