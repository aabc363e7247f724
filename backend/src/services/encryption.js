import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

// Stored layout: key id (4 bytes), IV (12), authentication tag (16), ciphertext.
const ALGORITHM = "aes-256-gcm";
const KEY_ID_BYTES = 4;
const IV_BYTES = 12;
const TAG_BYTES = 16;
const TAG_OFFSET = KEY_ID_BYTES + IV_BYTES;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_BYTES;

function decodeKey(base64Key) {
  const secret = Buffer.from(base64Key, "base64");
  return { secret, id: createHash("sha256").update(secret).digest().subarray(0, KEY_ID_BYTES) };
}

/** Encrypts with `dataKey`. Decrypts with it or, during a rotation, with `previousDataKey`. */
export function createEncryption(dataKey, previousDataKey) {
  const keys = [dataKey, previousDataKey].filter(Boolean).map(decodeKey);
  const [currentKey] = keys;

  function encryptBytes(plaintext) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, currentKey.secret, iv);
    const ciphertext = [cipher.update(plaintext), cipher.final()];
    return Buffer.concat([currentKey.id, iv, cipher.getAuthTag(), ...ciphertext]);
  }

  function decryptBytes(stored) {
    const keyId = stored.subarray(0, KEY_ID_BYTES);
    const key = keys.find(({ id }) => id.equals(keyId));
    if (!key) {
      throw new Error(
        `Key id ${keyId.toString("hex")} matches neither DATA_KEY nor PREVIOUS_DATA_KEY`,
      );
    }
    const iv = stored.subarray(KEY_ID_BYTES, TAG_OFFSET);
    const decipher = createDecipheriv(ALGORITHM, key.secret, iv, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(stored.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
    return Buffer.concat([decipher.update(stored.subarray(CIPHERTEXT_OFFSET)), decipher.final()]);
  }

  return {
    currentKeyId: currentKey.id,
    encryptBytes,
    decryptBytes,
    encryptJson: (value) => encryptBytes(Buffer.from(JSON.stringify(value))),
    /** A NULL column decrypts to null. */
    decryptJson: (stored) => (stored ? JSON.parse(decryptBytes(stored).toString()) : null),
  };
}
