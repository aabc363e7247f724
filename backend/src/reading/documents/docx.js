import { unzipSync } from "fflate";
import mammoth from "mammoth";
import { MAX_CHARACTER_COUNT, MAX_UNPACKED_BYTES, MAX_UNPACKED_XML_BYTES } from "./limits.js";
import { createRefusal } from "./refusals.js";

const XML_PART_NAME = /\.(?:xml|rels)$/i;
const WHITESPACE_BY_NODE_TYPE = { tab: "\t", break: "\n" };

/**
 * Returns the body as blocks. A paragraph is `{ runs: [{ text, isBold, isItalic, fontSize }],
 * styleName, isListItem }`; a table is `{ rows }`, where each cell of a row is an array of blocks.
 * In a run's `text`, "\n" is a line break and "\v" a column break.
 */
export async function extractDocxBlocks(buffer) {
  assertUnpackedSize(buffer);
  const body = await readDocumentTree(buffer);
  const characterCount = getNodeText(body).trim().length;
  if (characterCount === 0) throw createRefusal("no_text");
  if (characterCount > MAX_CHARACTER_COUNT) throw createRefusal("too_much_text");
  return convertBlocks(body);
}

// Reads declared sizes only. The parser's memory limit stops an archive that understates them.
function assertUnpackedSize(buffer) {
  let totalBytes = 0;
  let xmlBytes = 0;
  unzipSync(buffer, {
    filter({ name, originalSize }) {
      totalBytes += originalSize;
      if (XML_PART_NAME.test(name)) xmlBytes += originalSize;
      return false;
    },
  });
  if (totalBytes > MAX_UNPACKED_BYTES || xmlBytes > MAX_UNPACKED_XML_BYTES) {
    throw createRefusal("unpacks_too_large");
  }
}

// mammoth's HTML drops font sizes and style names, so the tree is taken before conversion.
async function readDocumentTree(buffer) {
  let tree;
  const transformDocument = (document) => {
    tree = document;
    return { ...document, children: [] };
  };
  await mammoth.convertToHtml({ buffer }, { transformDocument, includeEmbeddedStyleMap: false });
  return tree;
}

function convertBlocks({ children = [] }) {
  return children.flatMap((node) => {
    if (node.type === "paragraph") return convertParagraph(node);
    if (node.type !== "table") return convertBlocks(node);
    return { rows: node.children.map((row) => (row.children ?? []).map(convertBlocks)) };
  });
}

function convertParagraph(paragraph) {
  const runs = mammoth.transforms.getDescendantsOfType(paragraph, "run").map((run) => ({
    text: getNodeText(run),
    isBold: run.isBold,
    isItalic: run.isItalic,
    fontSize: run.fontSize,
  }));
  return { runs, styleName: paragraph.styleName ?? "", isListItem: Boolean(paragraph.numbering) };
}

function getNodeText(node) {
  if (node.type === "text") return node.value;
  if (node.breakType === "column") return "\v";
  return WHITESPACE_BY_NODE_TYPE[node.type] ?? (node.children ?? []).map(getNodeText).join("");
}
