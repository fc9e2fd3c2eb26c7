// Writes dev/art/sample-video.mp4. It needs ffmpeg on PATH, so the result is committed and seeding needs no encoder.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { drawText, FONTS } from '../art/lettering.mjs';
import { COLORS } from '../art/palettes.mjs';
import { renderJpeg } from '../art/render.mjs';
import { createStyle, drawBackdrop, drawMotif } from '../art/style.mjs';

const FRAME_SIZE = { width: 640, height: 360 };
const FRAME_RATE = 24;
const SCENE_SECONDS = 2;
const FADE_SECONDS = 0.4;
const SCENES = [
  { motifName: 'lantern', lines: ['夜の街に', '灯りをひとつ'] },
  { motifName: 'moon', lines: ['眠れない日の', '小さな物語'] },
  { motifName: 'owl', lines: ['描きおろしを', 'たっぷり収録'] },
  { motifName: 'witch', lines: ['会場で', 'お待ちしています'] },
];

function drawScene({ motifName, lines }, seconds) {
  const style = createStyle(motifName, 'video');
  const transform = {
    x: 180,
    y: 186 + Math.sin(seconds * 3) * 9,
    scale: 1.35,
    rotation: Math.sin(seconds * 2) * 6,
  };
  const lettering = {
    x: 465,
    size: 38,
    maxWidth: 280,
    font: FONTS.serif,
    color: COLORS.cream,
    outlineColor: style.palette.ink,
  };
  const captions = lines.map((line, index) => drawText(line, { ...lettering, y: 130 + index * 58 }));
  return drawBackdrop(style, FRAME_SIZE) + drawMotif(style, transform) + captions.join('');
}

function renderFrame(frameIndex) {
  const seconds = frameIndex / FRAME_RATE;
  const sceneIndex = Math.floor(seconds / SCENE_SECONDS);
  const opacity = Math.min(1, (seconds % SCENE_SECONDS) / FADE_SECONDS);
  const previousScene = drawScene(SCENES[Math.max(0, sceneIndex - 1)], seconds);
  return renderJpeg({
    ...FRAME_SIZE,
    content: `${previousScene}<g opacity="${opacity}">${drawScene(SCENES[sceneIndex], seconds)}</g>`,
  });
}

const frameCount = SCENES.length * SCENE_SECONDS * FRAME_RATE;
const frames = await Promise.all(Array.from({ length: frameCount }, (_, index) => renderFrame(index)));
const options = `-y -loglevel error -f image2pipe -framerate ${FRAME_RATE} -c:v mjpeg -i - -vf scale=out_range=tv -c:v libx264 -profile:v main -crf 27 -pix_fmt yuv420p -movflags +faststart`;
const outputPath = fileURLToPath(new URL('../art/sample-video.mp4', import.meta.url));
execFileSync('ffmpeg', [...options.split(' '), outputPath], { input: Buffer.concat(frames) });
