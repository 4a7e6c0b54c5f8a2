/**
 * SVG path builders. Each returns path data in absolute coordinates, so that shapes of one color
 * concatenate into one `Path`: every SVG element is a native view.
 */

/** Draws a shape centered on (`x`, `y`). A negative `scale` mirrors it horizontally. */
export type ShapeBuilder = (x: number, y: number, scale: number) => string;

/** `template` has only absolute commands, with each point written as `x,y`. */
function createShapeBuilder(template: string): ShapeBuilder {
  return (x, y, scale) =>
    template.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_point, pointX: string, pointY: string) =>
      [x + Number(pointX) * scale, y + Number(pointY) * Math.abs(scale)]
        .map((value) => value.toFixed(2))
        .join(',')
    );
}

export const drawTetra = createShapeBuilder(
  'M11,0 C9,-3 5,-4.4 1.5,-4.4 Q0,-6.4 -2.6,-7 Q-2.2,-5 -2.8,-3.5 Q-5.4,-2.4 -7.2,-1 Q-9.4,-4 -13,-4.8 Q-11.6,-2.2 -10.8,0 Q-11.6,2.2 -13,4.8 Q-9.4,4 -7.2,1 Q-5.6,2.2 -4,2.9 L-4.4,5.4 Q-2,5.2 -0.4,4 C4,4.8 9,3 11,0Z'
);

export const drawTetraStripe = createShapeBuilder('M5.6,-0.9 Q-1,-2.4 -7.4,0 Q-1,1.3 5.6,-0.9Z');

export const drawFishBody = createShapeBuilder(
  'M12,0 C10,-3.2 6,-4.2 2,-4 Q-3,-3.4 -6,-1.5 Q-7.4,0 -6,1.5 Q-3,3.6 2,4.2 C6,4.4 10,2.8 12,0Z'
);

export const drawGuppyFins = createShapeBuilder(
  'M-4,-1.4 Q-9,-8.6 -17,-9.6 Q-20,-5 -18.4,-0.4 Q-19.8,4.6 -16.4,9 Q-9,8 -4,1.4Z M3,-3.6 Q0,-9 -7,-8.6 Q-3.6,-6 -3,-2.4Z M4,3.6 Q2,7 -1.4,7 L0,3.2Z'
);

export const drawBettaFins = createShapeBuilder(
  'M-4,-1 Q-8,-12 -17,-11 Q-23,-8 -21.6,-3 Q-25,1 -21.6,5 Q-22,12 -15,12 Q-8,10 -4,1Z M4,-3.4 Q2,-12 -8,-13 Q-8,-7 -5,-1.6Z M-5,1.6 Q-10,8 -10,14.6 Q2,14 4.4,3.6Z M5,3.6 Q5.6,9 3,13 Q8,9 7,3Z'
);

export const drawAngelfish = createShapeBuilder(
  'M11,0.6 Q7,-3 5,-6.6 Q0,-15 -10,-19 Q-5,-10 -6.4,-1.8 Q-10,-4.6 -14.6,-6 Q-12,0 -14.6,6 Q-10,4.6 -6.4,1.8 Q-5,10 -10,18 Q-1,14 3,7.6 Q3.4,14 -0.4,21 Q5.6,14 5,5.8 Q8,3.6 11,0.6Z'
);

export const drawAngelfishBars = createShapeBuilder(
  'M2.6,-9.8 Q4.6,-1 2.4,8.4 L1,10.2 Q2,-1 0.4,-12Z M-3,-14.8 Q-0.6,0 -3,13.8 L-5,15.2 Q-2.6,0 -5.2,-16.4Z'
);

export const drawCircle = createShapeBuilder(
  'M1,0 C1,0.55 0.55,1 0,1 C-0.55,1 -1,0.55 -1,0 C-1,-0.55 -0.55,-1 0,-1 C0.55,-1 1,-0.55 1,0Z'
);

export const drawEye: ShapeBuilder = (x, y, scale) =>
  drawCircle(x + 7.2 * scale, y - 0.8 * Math.abs(scale), 0.85 * scale);

// The origin of a plant, stone or branch is the center of its base.

export const drawGrass = createShapeBuilder(
  'M-2,0 C-7,-14 1,-28 -4,-50 C6,-30 -2,-16 1.4,0Z M1,0 C1,-12 10,-22 7,-40 C14,-22 5,-12 4.4,0Z M-5,0 C-6,-10 -12,-18 -10,-32 C-8,-19 -2,-11 -2.4,0Z'
);

export const drawSwordPlant = createShapeBuilder(
  'M0,0 C-6,-10 -5,-22 1,-30 C6,-21 5,-10 0,0Z M0,0 C-9,-4 -15,-13 -14,-23 C-6,-18 -3,-9 0,0Z M0,0 C4,-9 7,-17 15,-21 C15,-11 9,-3 0,0Z M0,0 C-7,1 -15,-2 -18,-9 C-11,-9 -5,-5 0,0Z M0,0 C6,-4 12,-8 18,-7 C14,-1 7,1 0,0Z'
);

export const drawStemPlant: ShapeBuilder = (x, y, scale) => {
  const drawSegment = createShapeBuilder(
    'M-0.5,0 L-0.5,-8 L0.5,-8 L0.5,0Z M0,-2 Q-6,-3 -7.4,-9 Q-2,-8 0,-2Z M0,-5 Q2,-11 7.4,-12 Q6,-6 0,-5Z'
  );
  return [0, 1, 2, 3, 4, 5]
    .map((index) => drawSegment(x, y - index * 6.4 * Math.abs(scale), scale * (1.1 - index * 0.07)))
    .join('');
};

export const drawStone = createShapeBuilder('M-12,0 C-13,-6 -8,-11 -2,-11 C6,-12 13,-6 12,0Z');

export const drawRock = createShapeBuilder(
  'M-13,0 L-10,-12 L-5,-17 L-1,-29 L4,-31 L8,-20 L10,-9 L14,0Z'
);

export const drawBranch = createShapeBuilder(
  'M-6,0 C-2,-12 4,-18 6,-28 C7,-34 6,-40 9,-47 C8.6,-39 10,-34 9.4,-28 C15,-32 20,-33 26,-39 C22,-30 14,-28 9,-21 C7,-16 6,-12 6,-9 C12,-9 18,-6 24,0 L15,0 Q10,-4 5,0Z'
);
