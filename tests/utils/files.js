export function createPickedFile(text) {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
