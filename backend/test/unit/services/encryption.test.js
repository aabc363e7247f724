import { randomBytes } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createEncryption } from "../../../src/services/encryption.js";

const [OLD_KEY, NEW_KEY] = [randomBytes(32), randomBytes(32)].map((key) => key.toString("base64"));
const encryption = createEncryption(OLD_KEY);

test("any bytes survive a round trip", () => {
  fc.assert(
    fc.property(
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      (plaintext) => {
        expect(encryption.decryptBytes(encryption.encryptBytes(plaintext))).toEqual(plaintext);
      },
    ),
  );
});

test("a modified ciphertext is refused", () => {
  const stored = encryption.encryptJson("resume text");
  stored[stored.length - 1] ^= 1;

  expect(() => encryption.decryptJson(stored)).toThrow("authenticate");
});

test("the previous key still decrypts during a rotation", () => {
  const stored = encryption.encryptJson("resume text");

  expect(createEncryption(NEW_KEY, OLD_KEY).decryptJson(stored)).toBe("resume text");
});

test("a missing key is named in the error", () => {
  const stored = encryption.encryptJson("resume text");

  expect(() => createEncryption(NEW_KEY).decryptJson(stored)).toThrow("PREVIOUS_DATA_KEY");
});
