const textEncoder = new TextEncoder();

export function encodeUtf8(text) {
  return textEncoder.encode(text);
}

export function countUtf8Bytes(text) {
  return encodeUtf8(text).length;
}
