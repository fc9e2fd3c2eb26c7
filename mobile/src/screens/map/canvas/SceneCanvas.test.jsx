import { getHallPlan } from '@meguri/common/map/hallPlan';
import { screen } from '@testing-library/react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import {
  createSceneContent,
  generateIslandHall,
  LARGEST_HALL,
  pickSpaces,
} from '../../../../test/mapFixtures';
import { renderComponent } from '../../../../test/renderComponent';
import { fitCamera, getViewportBounds } from '../../../utils/map/camera';
import { buildScene } from '../../../utils/map/scene';
import SceneCanvas from './SceneCanvas';

const SVG_ELEMENT_TYPES = [Svg, Circle, Path, Rect, Text];
const viewport = { width: 430, height: 840 };
const hallLayout = generateIslandHall(LARGEST_HALL);
const content = createSceneContent(pickSpaces(hallLayout, 1000));

async function renderCanvas(scale) {
  const plan = getHallPlan(hallLayout);
  const camera = fitCamera(plan.bounds, getViewportBounds(viewport), { minScale: scale, maxScale: scale });
  await renderComponent(<SceneCanvas scene={buildScene(plan, camera, viewport, content)} />);
  return screen.findByTestId(/^map-level-/);
}

test.each([0.4, 1.5, 2, 2.6, 3.4, 5, 9, 20])(
  'the largest hall with 1,000 checks has at most 500 SVG elements at scale %d',
  async (scale) => {
    await renderCanvas(scale);

    const elements = screen.UNSAFE_root.findAll((node) => SVG_ELEMENT_TYPES.includes(node.type));
    expect(elements.length).toBeLessThanOrEqual(500);
  },
);

test('the SVG stays close to the size of the screen at the highest zoom', async () => {
  const svg = await renderCanvas(20);

  expect(svg.props).toMatchObject({ width: 670, height: 1080 });
});
