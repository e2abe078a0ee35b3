const RATE = 48_000;

/**
 * Two seconds of WAV for Chromium's fake microphone: a buzz that glides and swells like syllables,
 * because a browser's noise suppression removes a steady tone.
 */
export function voiceLikeWav() {
  const samples = new Int16Array(2 * RATE);
  let phase = 0;
  for (const index of samples.keys()) {
    const turn = (2 * Math.PI * index) / RATE;
    phase += (2 * Math.PI * (180 + 60 * Math.sin(1.5 * turn))) / RATE;
    const buzz = [1, 2, 3, 4, 5].reduce((sum, harmonic) => sum + Math.sin(harmonic * phase) / harmonic, 0);
    samples[index] = 12_000 * buzz * Math.abs(Math.sin(2 * turn));
  }
  const header = Buffer.alloc(44);
  header.write('RIFF----WAVEfmt ');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.writeUInt32LE(16, 16);
  // Uncompressed, one channel, two bytes a sample.
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(2 * RATE, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}
