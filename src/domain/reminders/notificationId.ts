// Both are prime, and their product is below Number.MAX_SAFE_INTEGER.
const HASH_MULTIPLIER = 65_599;
const HASH_MODULUS = 2_147_483_647;

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/** Changes whenever `fireAt` or `content` does, so the device's ids alone show what is out of date. */
export function createNotificationId(fireAt: Date, content: object): string {
  const contentHash = hashText(JSON.stringify(content));
  return `${fireAt.getTime()}-${contentHash.toString(36)}`;
}
