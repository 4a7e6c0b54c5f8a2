import {
  drawAngelfish,
  drawAngelfishBars,
  drawBettaFins,
  drawBranch,
  drawCircle,
  drawEye,
  drawFishBody,
  drawGrass,
  drawGuppyFins,
  drawRock,
  drawStemPlant,
  drawStone,
  drawSwordPlant,
  drawTetra,
  drawTetraStripe,
  type ShapeBuilder,
} from './sceneShapes';

export interface SceneLayer {
  path: string;
  color: string;
  opacity?: number;
}

/** Drawn in a 100 × 100 view box. The colors are artwork, identical in both color schemes. */
export interface TankScene {
  waterColors: readonly [surface: string, bottom: string];
  scenery: readonly SceneLayer[];
  fish: readonly SceneLayer[];
}

type Placement = readonly [x: number, y: number, scale: number];

function createLayer(
  color: string,
  drawShape: ShapeBuilder,
  placements: readonly Placement[],
  opacity?: number
): SceneLayer {
  return { color, opacity, path: placements.map((placement) => drawShape(...placement)).join('') };
}

function createFish(
  placements: readonly Placement[],
  ...parts: [color: string, drawShape: ShapeBuilder][]
): SceneLayer[] {
  return [
    ...parts.map(([color, drawShape]) => createLayer(color, drawShape, placements)),
    createLayer('#10263A', drawEye, placements),
  ];
}

const LIGHT_RAYS: SceneLayer = {
  color: '#FFFFFF',
  opacity: 0.1,
  path: 'M14,0H32L58,100H26Z M44,0H52L84,100H68Z M64,0H76L100,58V92Z',
};
const LEFT_SLOPE = 'M0,84C22,80 34,92 58,91S86,86 100,88V100H0Z';
const RIGHT_SLOPE = 'M0,91C20,86 36,93 56,90S84,80 100,83V100H0Z';

function createBubbles(x: number): SceneLayer {
  return createLayer(
    '#FFFFFF',
    drawCircle,
    [
      [x, 30, 1.3],
      [x + 4, 22, 2],
      [x - 1, 12, 2.7],
    ],
    0.45
  );
}

export const LAGOON_SCENE: TankScene = {
  waterColors: ['#4CC6F7', '#0B5C9E'],
  scenery: [
    LIGHT_RAYS,
    createLayer(
      '#0B5590',
      drawGrass,
      [
        [26, 94, 0.9],
        [74, 92, -1.05],
        [96, 90, 1.3],
      ],
      0.55
    ),
    createLayer('#74E0B8', drawGrass, [
      [13, 92, 1.15],
      [87, 92, -0.8],
    ]),
    createLayer('#2F79AE', drawStone, [
      [66, 93, 0.9],
      [51, 94, -0.5],
    ]),
    { color: '#0A3A63', path: LEFT_SLOPE },
    createBubbles(78),
  ],
  fish: createFish(
    [
      [56, 43, 1.3],
      [43, 68, 0.72],
      [35, 24, 0.55],
    ],
    ['#FF8A4C', drawGuppyFins],
    ['#FFE2B8', drawFishBody]
  ),
};

const PLANTED_SCENE: TankScene = {
  waterColors: ['#45DCC4', '#0B6B6B'],
  scenery: [
    LIGHT_RAYS,
    createLayer(
      '#0A6463',
      drawStemPlant,
      [
        [9, 90, 1.5],
        [25, 92, -1],
        [91, 88, -1.3],
      ],
      0.6
    ),
    createLayer('#A8EE9A', drawSwordPlant, [
      [80, 88, 1],
      [16, 92, -0.65],
    ]),
    { color: '#094A4D', path: RIGHT_SLOPE },
    createBubbles(20),
  ],
  fish: createFish(
    [
      [60, 36, 1.15],
      [36, 52, 0.95],
      [55, 66, 0.75],
      [80, 20, 0.6],
    ],
    ['#FF6B6B', drawTetra],
    ['#D6FBFF', drawTetraStripe]
  ),
};

const DUSK_SCENE: TankScene = {
  waterColors: ['#9195FA', '#352F8F'],
  scenery: [
    LIGHT_RAYS,
    createLayer(
      '#332C8A',
      drawGrass,
      [
        [8, 92, 1.4],
        [84, 90, -1.1],
      ],
      0.55
    ),
    createLayer('#8FE3D0', drawStemPlant, [
      [89, 90, -1.1],
      [77, 92, 0.65],
    ]),
    createLayer('#6A66C9', drawStone, [
      [20, 89, 1.15],
      [38, 93, -0.6],
    ]),
    { color: '#221D63', path: LEFT_SLOPE },
    createBubbles(22),
  ],
  fish: createFish([[43, 49, -1.4]], ['#FF7EB0', drawBettaFins], ['#FFD3E4', drawFishBody]),
};

const RIVER_SCENE: TankScene = {
  waterColors: ['#6EDC8C', '#12663F'],
  scenery: [
    LIGHT_RAYS,
    createLayer(
      '#0F5E3A',
      drawGrass,
      [
        [22, 94, -1.2],
        [80, 90, 1.45],
      ],
      0.5
    ),
    createLayer('#C6F29B', drawGrass, [
      [9, 94, 1.1],
      [91, 90, -1],
    ]),
    createLayer('#3E8F66', drawStone, [[68, 91, 0.8]]),
    { color: '#0C452E', path: RIGHT_SLOPE },
    createBubbles(72),
  ],
  fish: createFish(
    [
      [58, 47, 1.25],
      [31, 62, 0.7],
    ],
    ['#FFF8E6', drawAngelfish],
    ['#35524A', drawAngelfishBars]
  ),
};

const BLACKWATER_SCENE: TankScene = {
  waterColors: ['#F6C065', '#93481A'],
  scenery: [
    LIGHT_RAYS,
    createLayer(
      '#7A3C15',
      drawGrass,
      [
        [88, 92, 1.3],
        [70, 94, -0.8],
      ],
      0.45
    ),
    createLayer('#55290F', drawBranch, [[10, 90, 1.2]]),
    createLayer('#B9D870', drawSwordPlant, [[82, 91, 0.8]]),
    { color: '#42200D', path: LEFT_SLOPE },
    createBubbles(26),
  ],
  fish: createFish(
    [
      [62, 36, -1.2],
      [54, 62, -0.9],
      [80, 52, -0.65],
    ],
    ['#FFF4DC', drawTetra],
    ['#E2452F', drawTetraStripe]
  ),
};

const ROCK_SCENE: TankScene = {
  waterColors: ['#5AA2F5', '#15357F'],
  scenery: [
    LIGHT_RAYS,
    createLayer(
      '#173C86',
      drawRock,
      [
        [88, 90, 1.5],
        [12, 94, -1],
      ],
      0.6
    ),
    createLayer('#89A9DB', drawRock, [
      [76, 92, -0.95],
      [58, 94, 0.45],
    ]),
    createLayer('#7DE0C3', drawGrass, [[14, 94, 0.75]]),
    { color: '#E9DDBF', path: RIGHT_SLOPE },
    createBubbles(76),
  ],
  fish: createFish(
    [
      [47, 41, 1.55],
      [38, 68, -0.85],
    ],
    ['#FFD84D', drawTetra],
    ['#F59E2B', drawTetraStripe]
  ),
};

const TANK_SCENES = [
  LAGOON_SCENE,
  PLANTED_SCENE,
  DUSK_SCENE,
  RIVER_SCENE,
  BLACKWATER_SCENE,
  ROCK_SCENE,
] as const;

export function selectTankScene(id: string): TankScene {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TANK_SCENES[checksum % TANK_SCENES.length] ?? LAGOON_SCENE;
}
