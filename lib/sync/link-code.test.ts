import * as fc from "fast-check";

import { formatLinkCode, keyFromBytes, parseLinkCode } from "./link-code";

const KEY = "00112233445566778899aabbccddeeff";
const CODE = formatLinkCode(KEY);
const anyKey = fc.uint8Array({ minLength: 16, maxLength: 16 }).map(keyFromBytes);
const fullWidth = (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0);

test("a code keeps its form, since devices on other releases must read it", () => {
  expect(CODE).toBe("0011-2233-4455-6677-8899-AABB-CCDD-EEFF-7842");
});

test("every key comes back from its code", () => {
  fc.assert(
    fc.property(anyKey, (key) => {
      expect(parseLinkCode(formatLinkCode(key))).toEqual({ key });
    }),
  );
});

test.each([
  ["in lower case", CODE.toLowerCase()],
  ["without dashes", CODE.replaceAll("-", "")],
  ["with spaces and line breaks", ` ${CODE.replaceAll("-", " \u00A0\r\n")}\n`],
  ["with a keyboard's long dashes", CODE.replaceAll("-", "–")],
  ["in quotes and invisible marks", `\u200E“${CODE}”\u200B`],
  ["in full-width characters", CODE.replace(/./g, fullWidth)],
  ["with letters for 0 and 1", CODE.replace("0011", "OoIl")],
  ["inside a message", `[10:42] Here is the code: ${CODE}. Add it!`],
])("reads a code %s", (_, text) => {
  expect(parseLinkCode(text)).toEqual({ key: KEY });
});

test.each(["", "  ", CODE.slice(0, -1), KEY])("calls %j incomplete", (text) => {
  expect(parseLinkCode(text)).toEqual({ problem: "incomplete" });
});

test("catches every wrong character and every swap of neighbours", () => {
  fc.assert(
    fc.property(anyKey, (key) => {
      const code = formatLinkCode(key).replaceAll("-", "");
      const typos = [...code].flatMap((character, index) => [
        ...[..."0123456789ABCDEFZ"].map((to) => code.slice(0, index) + to + code.slice(index + 1)),
        code.slice(0, index) + (code[index + 1] ?? "") + character + code.slice(index + 2),
      ]);
      expect(typos.filter((typo) => typo !== code && "key" in parseLinkCode(typo))).toEqual([]);
    }),
    { numRuns: 20 },
  );
});
