export interface Picture {
  readonly width: number;
  readonly height: number;
  readonly quality?: number;
}

const START = Buffer.from([0xff, 0xd8]);
const END = Buffer.from([0xff, 0xd9]);

/** A JPEG's start and end markers around a description, in place of pixels. */
export function encodeFakeJpeg(picture: Picture) {
  return Buffer.concat([START, Buffer.from(JSON.stringify(picture)), END]);
}

/** Throws for anything else. */
export function decodeFakeJpeg(bytes: Buffer): Picture {
  return JSON.parse(bytes.subarray(START.length, -END.length).toString());
}
