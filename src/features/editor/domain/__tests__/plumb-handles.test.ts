import fc from "fast-check";
import { produce } from "immer";
import { buildPhoto } from "../../../../../test/support/builders";
import { toBodyFrame } from "../../../../core/measure/body-frame";
import { listPlumbHandles, movePlumbHandle } from "../plumb-handles";

const PHOTO = buildPhoto("front", {}, { rollSource: "unchecked" });

const moveHandle = (photo, key, x) =>
  produce(photo, (draft) => movePlumbHandle(draft, { key, position: { x, y: 1000 } }));

test("the line through both dragged ends becomes the vertical of the measures", () => {
  fc.assert(
    fc.property(fc.nat(1512), fc.nat(1512), (topX, bottomX) => {
      const photo = moveHandle(moveHandle(PHOTO, "top", topX), "bottom", bottomX);
      const [top, , bottom] = listPlumbHandles(photo);
      expect(top.x).toBeCloseTo(topX, 1);
      expect(bottom.x).toBeCloseTo(bottomX, 1);
      expect(toBodyFrame(top, photo).x).toBeCloseTo(toBodyFrame(bottom, photo).x);
    }),
  );
});

test("the middle handle shifts the line without turning it", () => {
  const photo = moveHandle(PHOTO, "middle", 300);
  expect(listPlumbHandles(photo).map(({ x }) => x)).toEqual([300, 300, 300]);
  expect(photo).toMatchObject({ rollDeg: 0, rollSource: "unchecked" });
});
