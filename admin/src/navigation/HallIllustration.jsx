import { COLOR_LABELS, LABEL_COLORS } from '@meguri/common/colors';

const BLOCKS = ['A', 'B', 'C', 'D', 'E'];
const SPACES_PER_BLOCK = 16;
const SPACE_PITCH = 24;
const BLOCK_PITCH = 80;
const COLORED_SPACE_INTERVAL = 7;

function getSpaceColor(spaceIndex) {
  if (spaceIndex % COLORED_SPACE_INTERVAL !== 0) return undefined;
  return LABEL_COLORS[COLOR_LABELS[spaceIndex % COLOR_LABELS.length]];
}

export default function HallIllustration() {
  return (
    <svg aria-hidden viewBox="-36 -56 437 281" className="card w-full max-w-lg -rotate-2 shadow-xl">
      {BLOCKS.map((block, blockIndex) => (
        <g key={block} transform={`translate(${blockIndex * BLOCK_PITCH})`}>
          <text x={22} y={-12} textAnchor="middle" className="fill-text font-display font-bold">
            {block}
          </text>
          {Array.from({ length: SPACES_PER_BLOCK }, (_, index) => (
            <rect
              key={index}
              x={(index % 2) * SPACE_PITCH}
              y={Math.floor(index / 2) * SPACE_PITCH}
              width={21}
              height={21}
              rx={5}
              className="fill-border"
              style={{ fill: getSpaceColor(blockIndex * SPACES_PER_BLOCK + index) }}
            />
          ))}
        </g>
      ))}
    </svg>
  );
}
