export function printJson(value) {
  console.log(JSON.stringify(value, null, 2));
}
