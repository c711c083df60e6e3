import sharp from "sharp";

function sampleLevel({ data, width, height }, x, y, weight, color) {
  const column = Math.min(Math.max(x * width - 0.5, 0), width - 1.001);
  const row = Math.min(Math.max(y * height - 0.5, 0), height - 1.001);
  const [right, down] = [column % 1, row % 1];
  const offset = (Math.floor(row) * width + Math.floor(column)) * 4;
  for (let channel = 0; channel < 4; channel++) {
    const [top, bottom] = [offset + channel, offset + channel + width * 4];
    color[channel] +=
      weight * (1 - down) * (data[top] * (1 - right) + data[top + 4] * right) +
      weight * down * (data[bottom] * (1 - right) + data[bottom + 4] * right);
  }
}

async function createMipmaps(input) {
  const decode = async (image) => {
    const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  };
  const levels = [await decode(sharp(input).autoOrient().toColourspace("srgb"))];
  while (Math.min(levels.at(-1).width, levels.at(-1).height) >= 64) {
    const { data, width, height } = levels.at(-1);
    const image = sharp(data, { raw: { width, height, channels: 4 } });
    levels.push(
      await decode(image.resize(width >> 1, height >> 1, { fit: "fill", kernel: "cubic" })),
    );
  }
  return levels;
}

/** Opens a file path or an encoded buffer as a `PixelSource` that filters trilinearly, like Skia. */
export async function openNodePixels(input) {
  const levels = await createMipmaps(input);
  const { width, height } = levels[0];

  function read(region, size = { width: region.w, height: region.h }) {
    const level = Math.min(Math.max(Math.log2(region.w / size.width) - 0.5, 0), levels.length - 1);
    const [fine, coarse, blend] = [levels[Math.floor(level)], levels[Math.ceil(level)], level % 1];
    const data = new Uint8ClampedArray(size.width * size.height * 4);
    const color = new Float64Array(4);
    for (let row = 0; row < size.height; row++) {
      const y = (region.y + ((row + 0.5) * region.h) / size.height) / height;
      for (let column = 0; column < size.width; column++) {
        const x = (region.x + ((column + 0.5) * region.w) / size.width) / width;
        if (x < 0 || x > 1 || y < 0 || y > 1) continue;
        sampleLevel(fine, x, y, 1 - blend, color.fill(0));
        if (blend > 0) sampleLevel(coarse, x, y, blend, color);
        data.set(color, (row * size.width + column) * 4);
      }
    }
    return { ...size, data };
  }
  return { width, height, read, close() {} };
}
