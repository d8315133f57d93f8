// Browsers provide `crypto.randomUUID` only over HTTPS or on localhost, and a phone's browser
// reaches the local stack over plain HTTP.
if (globalThis.crypto && !globalThis.crypto.randomUUID) {
  const pickHexDigit = () => Math.floor(Math.random() * 16).toString(16);
  Object.assign(globalThis.crypto, {
    randomUUID: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, pickHexDigit),
  });
}
