import { photoLimits, Refusal } from '@sle/core';
import PQueue from 'p-queue';
import type Sharp from 'sharp';

const SIDE = 384;
const MOST_WAITING = 16;
const LOADERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];

// Decoding shares its threads with file and DNS work, so it may not take them all.
const encodings = new PQueue({ concurrency: 2 });

function unreadable(): never {
  throw new Refusal('invalid', 'Send a whole JPEG, PNG or WebP picture', { reason: 'photo_unreadable' });
}

async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  // A stranger's file never reaches the other parsers, such as SVG's.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  sharp.cache(false);
  return sharp;
}

// Loaded on first use, since it costs every start time and memory, and only once: blocking the
// parsers again would fail a picture that another thread is opening.
let loading: Promise<typeof Sharp> | undefined;

async function encode(file: Buffer): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  if (file.length === 0) unreadable();
  const picture = sharp(file, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await picture.metadata().catch(unreadable);
  if (width * height > photoLimits.pixels) {
    const message = `Use a picture of at most ${photoLimits.pixels / 1e6} megapixels`;
    throw new Refusal('too_large', message, { reason: 'photo_too_large' });
  }
  return picture
    .resize(SIDE, SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: 10 })
    .toBuffer()
    .catch(unreadable);
}

/** An upright square JPEG made from the file's pixels alone, so its place, time and camera are gone. */
export async function encodePhoto(file: Buffer): Promise<Buffer> {
  if (encodings.size >= MOST_WAITING) {
    throw new Refusal('unavailable', 'Too many photos are waiting. Try again shortly.', { retryAfter: 5 });
  }
  return encodings.add(() => encode(file));
}
