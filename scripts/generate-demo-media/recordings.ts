import { execFileSync } from 'node:child_process';

const VIDEO_SECONDS = 6;
const VOICE_SECONDS = 12;
const VOICE_TEXT =
  'Hey! We just made it to the top. The view is amazing. You really have to come next time. ' +
  'Anyway, we should be back around six. Save us some cake, okay? See you soon!';

function runFfmpeg(inputArguments: string[], outputArguments: string[], outputPath: string): void {
  const containerArguments = ['-map_metadata', '-1', '-movflags', '+faststart'];
  execFileSync('ffmpeg', [
    ...['-y', '-loglevel', 'error'],
    ...inputArguments,
    ...outputArguments,
    ...containerArguments,
    outputPath,
  ]);
}

/** Writes a 960×540 H.264 pan across the photo, with low-pass noise as its AAC track. */
export function writePanningVideo(photoPath: string, outputPath: string): void {
  const panFilter = [
    'scale=1320:-2,format=yuv444p,loop=-1:1,setpts=N/30/TB,fps=30',
    // 2 px per frame covers the 360 px of overflow in 6 s without rounding jitter.
    'crop=960:540:2*n:100',
    'scale=out_range=tv,format=yuv420p',
  ].join(',');

  runFfmpeg(
    ['-i', photoPath, '-f', 'lavfi', '-i', 'anoisesrc=color=brown:amplitude=0.1:seed=1'],
    [
      ...['-t', String(VIDEO_SECONDS), '-vf', panFilter, '-af', 'lowpass=500'],
      ...['-c:v', 'libx264', '-crf', '27', '-c:a', 'aac', '-b:a', '48k'],
    ],
    outputPath,
  );
}

/** Writes synthesized speech as AAC. Requires an ffmpeg build with libflite. */
export function writeVoiceNote(outputPath: string): void {
  runFfmpeg(
    ['-f', 'lavfi', '-i', `flite=voice=slt:text='${VOICE_TEXT}'`],
    ['-t', String(VOICE_SECONDS), '-af', 'apad', '-ar', '44100', '-c:a', 'aac', '-b:a', '48k'],
    outputPath,
  );
}
