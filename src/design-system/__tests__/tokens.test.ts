import tinycolor from "tinycolor2";
import { toneColorNames } from "../theme/tone";
import { colorTokens } from "../tokens";

const tones = Object.values(toneColorNames);

const textOnGroundPairs = [
  ...["background", "card", "control"].map((ground) => ["textSubdued", ground]),
  ...tones.flatMap(({ foreground, fill, background }) => [
    [foreground, "background"],
    [foreground, "card"],
    [foreground, background],
    ["textPrimary", fill],
    ["textPrimary", background],
    ["textSubdued", background],
    ["primaryButtonText", foreground],
  ]),
  ["primaryButtonText", "primaryButton"],
];

describe.each(["light", "dark"])("%s colour tokens", (scheme) => {
  const colors = colorTokens[scheme];

  it.each(textOnGroundPairs)(
    "%s on %s has a contrast of at least 4.5:1",
    (text, ground) => {
      expect(
        tinycolor.readability(colors[text], colors[ground]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
