import fc from "fast-check";
import { parseCommandAck } from "@/domain/protocol/command-ack";
import { parseModuleInfo } from "@/domain/protocol/module-info";
import { parseReadingFrame } from "@/domain/protocol/reading-frame";
import { PROPERTY_OPTIONS } from "./support/property-options";

const FIELD_NAMES =
  "ph ec t st mv id ok err hw fw relays pump on slope offset resumeOffset".split(
    " ",
  );

const encodeText = (text) => new TextEncoder().encode(text);

/** Random bytes, any JSON, and objects with the protocol's field names and any values. */
const bytesArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 512 }),
  fc.json().map(encodeText),
  fc
    .dictionary(fc.constantFrom(...FIELD_NAMES), fc.jsonValue())
    .map((fields) => encodeText(JSON.stringify({ ok: true, ...fields }))),
);

function parseInfoBytes(bytes) {
  const ack = parseCommandAck(bytes);
  return ack && parseModuleInfo(ack);
}

it.each([
  ["parseReadingFrame", parseReadingFrame],
  ["parseCommandAck", parseCommandAck],
  ["parseModuleInfo", parseInfoBytes],
])("%s throws for no bytes", (_name, parseBytes) => {
  fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      expect(() => parseBytes(bytes)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});
