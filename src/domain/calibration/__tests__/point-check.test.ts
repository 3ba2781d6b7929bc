import { findPointProblem } from "../point-check";
import { createRecord } from "./create-record";

it.each([
  [20, "sameSolution"],
  [-20, "sameSolution"],
  [21, "wrongBuffer"],
  [177, undefined],
])("finds for pH 4 at %d mV, after pH 7 at 0 mV: %s", (mv, kind) => {
  const record = createRecord([[7, 0]]);

  expect(findPointProblem({ reference: 4, mv }, record)?.kind).toBe(kind);
});

it.each([
  [315, "sameSolution"],
  [285, "sameSolution"],
  [316, undefined],
])("finds for EC at %d mV, after a point at 300 mV: %s", (mv, kind) => {
  const record = createRecord([[1.413, 300]], { probe: "ec" });

  expect(findPointProblem({ reference: 12.88, mv }, record)?.kind).toBe(kind);
});

it.each([
  [90, undefined],
  [91, "wrongBuffer"],
  [-300, "wrongBuffer"],
  [301, undefined],
])("finds for pH 7 at %d mV: %s", (mv, kind) => {
  expect(findPointProblem({ reference: 7, mv }, createRecord([]))?.kind).toBe(
    kind,
  );
});
