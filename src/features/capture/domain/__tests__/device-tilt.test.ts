import { computeDeviceTilt, toPhotoRoll } from "../device-tilt";

// Gravity for a device turned 3° clockwise: sin 3° = 0.0523 and cos 3° = 0.9986.
test.each([
  ["iOS", { x: 0.0523, y: -0.9986, z: 0 }],
  ["Android", { x: -0.0523, y: 0.9986, z: 0 }],
])("reads the same roll from the signs of %s", (_platform, acceleration) => {
  expect(computeDeviceTilt(acceleration)).toEqual({ rollDeg: 3, pitchDeg: 0 });
});

test.each([
  ["flat", { x: 0, y: -0.1, z: -1 }],
  ["sideways", { x: 1, y: 0, z: 0 }],
  ["weightless", { x: 0, y: 0, z: 0 }],
])("has no reading for a %s device", (_position, acceleration) => {
  expect(computeDeviceTilt(acceleration)).toBeUndefined();
});

test.each([
  ["back", -3],
  ["front", 3],
])("a clockwise device rolls the %s camera's photo by %d°", (facing, expectedDeg) => {
  expect(toPhotoRoll({ rollDeg: 3, pitchDeg: 0 }, facing)).toBe(expectedDeg);
});
