import chardet from "chardet";
import iconv from "iconv-lite";

/** Decodes `buffer` in its detected encoding and drops any byte order mark. */
export function decodeText(buffer) {
  const match = chardet.analyse(buffer).find(({ name }) => iconv.encodingExists(name));
  return iconv.decode(buffer, match?.name ?? "utf8");
}
