import { type Ref, useId } from "react";
import Svg, { ClipPath, Defs, G, Image, Rect, SvgXml } from "react-native-svg";
import type { Drawing, DrawingElement, ImageElement } from "./drawing";
import { SvgShape } from "./svg-shapes";

interface ElementProps<T> {
  readonly element: T;
  onImageLoad?(): void;
}

function ClippedImage({ element, onImageLoad }: ElementProps<ImageElement>) {
  const clipId = useId();
  const { uri, x, y, w, h, rotationDeg = 0, clip = element } = element;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={clip.x} y={clip.y} width={clip.w} height={clip.h} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Image
          href={{ uri }}
          x={x}
          y={y}
          width={w}
          height={h}
          preserveAspectRatio="none"
          transform={`rotate(${rotationDeg} ${x} ${y})`}
          onLoad={onImageLoad}
        />
      </G>
    </>
  );
}

function SvgDrawingElement({ element, onImageLoad }: ElementProps<DrawingElement>) {
  if (element.kind === "image") return <ClippedImage element={element} onImageLoad={onImageLoad} />;
  if (element.kind !== "svg") return <SvgShape shape={element} />;
  return (
    <G transform={`translate(${element.x} ${element.y})`}>
      <SvgXml xml={element.markup} width={element.w} height={element.h} />
    </G>
  );
}

interface DrawingSvgProps {
  readonly drawing: Drawing;
  /** The width on screen. The height follows in proportion. */
  readonly width: number;
  /** Receives the index in `drawing.elements` of each image that has loaded. */
  onImageLoad?(index: number): void;
  readonly ref?: Ref<Svg>;
}

export function DrawingSvg({ drawing, width, onImageLoad, ref }: DrawingSvgProps) {
  const height = Math.round((width * drawing.height) / drawing.width);
  return (
    <Svg
      ref={ref}
      width={width}
      height={height}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      preserveAspectRatio="none"
    >
      {drawing.elements.map((element, index) => (
        <SvgDrawingElement key={index} element={element} onImageLoad={() => onImageLoad?.(index)} />
      ))}
    </Svg>
  );
}
