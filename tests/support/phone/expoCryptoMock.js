const { createCipheriv, createDecipheriv, randomBytes, randomUUID } = require('node:crypto');

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

function createKey(bytes) {
  return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

/** The part of expo-crypto that the app uses, with real AES-GCM. */
module.exports = {
  randomUUID,
  AESEncryptionKey: {
    generate: async () => createKey(randomBytes(32)),
    import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (bytes) => Buffer.from(bytes) },

  async aesEncryptAsync(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
    const bytes = Buffer.concat([
      nonce,
      cipher.update(plaintext),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
    return { combined: async (encoding) => bytes.toString(encoding) };
  },

  async aesDecryptAsync(bytes, key) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, NONCE_LENGTH));
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    ]);
  },
};
