import { AxeBuilder } from '@axe-core/playwright';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs axe-core's WCAG A and AA rules and returns one entry per failing element. */
export async function findWcagViolations(page) {
  // The legacy mode skips a second browser page, which only frames of another origin need.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA_TAGS).analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ html, failureSummary })),
  );
}
