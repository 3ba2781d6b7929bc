const { format } = require("node:util");

// A passing run prints no warning, so one fails the test that caused it.
const messages = [];
for (const method of ["warn", "error"]) {
  console[method] = (...values) => messages.push(format(...values));
}

afterEach(() => {
  const output = messages.splice(0).join("\n");
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
