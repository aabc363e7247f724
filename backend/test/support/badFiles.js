import { constants, deflateRawSync } from "node:zlib";
import { strToU8, unzipSync, Zip, ZipPassThrough } from "fflate";
import { PDFDocument, PDFHexString } from "pdf-lib";
import { buildDocx } from "../../../dev/documents/buildDocx.js";

const MEGABYTE = 2 ** 20;
const COMPOUND_FILE_SIGNATURE = Buffer.from("d0cf11e0a1b11ae1", "hex");
const DEFLATE_METHOD = 8;
const MAIN_PART_NAME = "word/document.xml";

/** Builds the start of a file in the container format of .doc, with one stream name. */
export function buildCompoundFile(streamName) {
  return Buffer.concat([
    COMPOUND_FILE_SIGNATURE,
    Buffer.alloc(504),
    Buffer.from(streamName, "utf16le"),
  ]);
}

/** Builds a PDF whose encryption dictionary rejects the empty password. */
export async function buildProtectedPdf() {
  const pdf = await PDFDocument.create();
  const hash = PDFHexString.of("ab".repeat(32));
  pdf.addPage();
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: "Standard",
    V: 1,
    R: 2,
    O: hash,
    U: hash,
    P: -4,
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** Builds a 1 MB DOCX whose main part unpacks to a gigabyte and declares `declaredBytes`. */
export async function buildGigabyteDocx({ declaredBytes = 1024 * MEGABYTE } = {}) {
  const chunks = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(unzipSync(await buildDocx("Jo Reed")))) {
    if (name === MAIN_PART_NAME) continue;
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    entry.push(content, true);
  }

  // Flushed deflate blocks can be concatenated, so one megabyte is compressed and then repeated.
  const block = deflateRawSync(Buffer.alloc(MEGABYTE, " "), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const entry = {
    filename: MAIN_PART_NAME,
    compression: DEFLATE_METHOD,
    size: declaredBytes,
    crc: 0,
  };
  archive.add(entry);
  entry.ondata(
    null,
    Buffer.concat([...Array(1024).fill(block), deflateRawSync(strToU8(""))]),
    true,
  );
  archive.end();
  return Buffer.concat(chunks);
}
