import * as animals from './animals.mjs';
import * as characters from './characters.mjs';
import * as food from './food.mjs';
import * as nature from './nature.mjs';
import * as objects from './objects.mjs';

/**
 * `drawShape({palette, random})` returns SVG within about 100 units of the origin and inherits its outline.
 * `setting` selects the backdrops that suit the subject.
 */
export const MOTIFS = {
  bear: { drawShape: animals.drawBear, setting: 'indoor' },
  bird: { drawShape: animals.drawBird, setting: 'outdoor' },
  books: { drawShape: objects.drawBooks, setting: 'indoor' },
  cactus: { drawShape: nature.drawCactus, setting: 'indoor' },
  cake: { drawShape: food.drawCake, setting: 'indoor' },
  camera: { drawShape: objects.drawCamera, setting: 'outdoor' },
  cassette: { drawShape: objects.drawCassette, setting: 'indoor' },
  cat: { drawShape: animals.drawCat, setting: 'indoor' },
  cherryBranch: { drawShape: nature.drawCherryBranch, setting: 'outdoor' },
  coffee: { drawShape: food.drawCoffee, setting: 'indoor' },
  daruma: { drawShape: characters.drawDaruma, setting: 'indoor' },
  dog: { drawShape: animals.drawDog, setting: 'outdoor' },
  dumplings: { drawShape: food.drawDumplings, setting: 'indoor' },
  fox: { drawShape: animals.drawFox, setting: 'outdoor' },
  frog: { drawShape: animals.drawFrog, setting: 'outdoor' },
  ghost: { drawShape: characters.drawGhost, setting: 'night' },
  goldfish: { drawShape: nature.drawGoldfish, setting: 'indoor' },
  handheldGame: { drawShape: objects.drawHandheldGame, setting: 'indoor' },
  jellyfish: { drawShape: nature.drawJellyfish, setting: 'sea' },
  lantern: { drawShape: objects.drawLantern, setting: 'night' },
  lighthouse: { drawShape: objects.drawLighthouse, setting: 'sea' },
  moon: { drawShape: nature.drawMoon, setting: 'night' },
  mountain: { drawShape: nature.drawMountain, setting: 'outdoor' },
  mushroom: { drawShape: nature.drawMushroom, setting: 'outdoor' },
  owl: { drawShape: animals.drawOwl, setting: 'night' },
  painter: { drawShape: characters.drawPainter, setting: 'indoor' },
  penguin: { drawShape: animals.drawPenguin, setting: 'sea' },
  planet: { drawShape: nature.drawPlanet, setting: 'night' },
  pudding: { drawShape: food.drawPudding, setting: 'indoor' },
  rabbit: { drawShape: animals.drawRabbit, setting: 'outdoor' },
  ramen: { drawShape: food.drawRamen, setting: 'indoor' },
  reader: { drawShape: characters.drawReader, setting: 'outdoor' },
  riceBall: { drawShape: food.drawRiceBall, setting: 'indoor' },
  robot: { drawShape: characters.drawRobot, setting: 'indoor' },
  rocket: { drawShape: objects.drawRocket, setting: 'night' },
  singer: { drawShape: characters.drawSinger, setting: 'indoor' },
  soda: { drawShape: food.drawSoda, setting: 'indoor' },
  sunflower: { drawShape: nature.drawSunflower, setting: 'outdoor' },
  tram: { drawShape: objects.drawTram, setting: 'outdoor' },
  whale: { drawShape: nature.drawWhale, setting: 'sea' },
  witch: { drawShape: characters.drawWitch, setting: 'night' },
  yarn: { drawShape: objects.drawYarn, setting: 'indoor' },
};
