export type VideoCodec = object;
