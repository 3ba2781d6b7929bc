import { createLevelPaths } from "../level-paths";

const countSubpaths = (path) => path.split("M").length - 1;

const pointsWithGap = [
  { x: 0, y: 0.5 },
  { x: 0.25, y: 0.5 },
  { x: 0.75, y: 0.5, isAfterGap: true },
  { x: 1, y: 0.5 },
];

describe("createLevelPaths", () => {
  it("draws y = 0 at the bottom and y = 1 at the top", () => {
    const { edgePath } = createLevelPaths([
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ]);
    expect(edgePath).toBe("M0,1000L1000,0");
  });

  it("breaks the edge at a gap", () => {
    expect(countSubpaths(createLevelPaths(pointsWithGap).edgePath)).toBe(2);
  });

  it("continues the fill across a gap", () => {
    expect(countSubpaths(createLevelPaths(pointsWithGap).fillPath)).toBe(1);
  });

  it("returns empty paths for no points", () => {
    expect(createLevelPaths([])).toEqual({ fillPath: "", edgePath: "" });
  });
});
