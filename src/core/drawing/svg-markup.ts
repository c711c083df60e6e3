import { roundTo } from "../measure/geometry";
import type { Rect } from "../model/primitives";
import { escapeMarkup } from "../text/escape-markup";
import type { Drawing, DrawingElement } from "./drawing";

type Attributes = Readonly<Record<string, string | number | undefined>>;

const COORDINATE_DECIMALS = 2;

const formatNumber = (value: number) => String(roundTo(value, COORDINATE_DECIMALS));

const toRectAttributes = ({ x, y, w, h }: Rect) => ({ x, y, width: w, height: h });

function renderTag(name: string, attributes: Attributes, content = ""): string {
  const attributeTexts = Object.entries(attributes).map(([key, value]) => {
    if (value === undefined) return "";
    return ` ${key}="${typeof value === "number" ? formatNumber(value) : escapeMarkup(value)}"`;
  });
  return `<${name}${attributeTexts.join("")}>${content}</${name}>`;
}

function renderGraphic(element: DrawingElement, id: string): string {
  switch (element.kind) {
    case "polyline":
      return renderTag("polyline", {
        points: element.points.map(({ x, y }) => `${formatNumber(x)},${formatNumber(y)}`).join(" "),
        fill: "none",
        stroke: element.color,
        "stroke-width": element.width,
        "stroke-opacity": element.opacity,
        "stroke-dasharray": element.dashLength,
        "stroke-linecap": "round",
        "stroke-linejoin": "round",
      });
    case "circle": {
      const { center, radius, color } = element;
      return renderTag("circle", { cx: center.x, cy: center.y, r: radius, fill: color });
    }
    case "rect":
      return renderTag("rect", {
        ...toRectAttributes(element),
        rx: element.cornerRadius,
        fill: element.color,
        "fill-opacity": element.opacity,
      });
    case "image": {
      const clipRect = renderTag("rect", toRectAttributes(element.clip ?? element));
      const image = renderTag("image", {
        ...toRectAttributes(element),
        preserveAspectRatio: "none",
        transform: `rotate(${element.rotationDeg ?? 0} ${element.x} ${element.y})`,
        href: element.uri,
      });
      return (
        renderTag("clipPath", { id }, clipRect) +
        renderTag("g", { "clip-path": `url(#${id})` }, image)
      );
    }
    case "svg": {
      // An HTML parser keeps the first of two attributes that have the same name.
      const { x, y, w, h } = element;
      return element.markup.replace("<svg", `<svg x="${x}" y="${y}" width="${w}" height="${h}"`);
    }
    case "text":
      return "";
  }
}

/**
 * Renders `drawing`, without its text, as an `<svg>` for an HTML document.
 * `idPrefix` must be unique in that document.
 */
export function renderGraphicsMarkup(drawing: Drawing, idPrefix: string): string {
  const content = drawing.elements.map((element, index) =>
    renderGraphic(element, `${idPrefix}-${index}`),
  );
  return renderTag(
    "svg",
    { viewBox: `0 0 ${drawing.width} ${drawing.height}`, preserveAspectRatio: "xMinYMin meet" },
    content.join(""),
  );
}
