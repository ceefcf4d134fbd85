/** Everything in the key-value store. */
export async function storedText({ keyValues }) {
  return (await keyValues.getMany(await keyValues.keys())).join('\n');
}
