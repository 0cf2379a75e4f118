// react-native-fs passes file content as Base64. Its own UTF-8 conversion runs in JavaScript and
// blocks the thread for seconds on a large file. These functions use the engine's native ones.

// Hermes has both, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** Returns the UTF-8 bytes of `text` as Base64. */
export function encodeBase64Text(text: string): string {
  // `unescape` turns each percent-encoded UTF-8 byte into one character.
  return btoa(unescape(encodeURIComponent(text)));
}

/** Keeps a BOM. Throws `URIError` if the bytes are not UTF-8. */
export function decodeBase64Text(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}
