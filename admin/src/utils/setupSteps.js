/** Sums the field `countName` over the days of an overview. */
export function sumOverDays({ days }, countName) {
  return days.reduce((sum, day) => sum + day[countName], 0);
}

/**
 * Lists what an organizer does for an event, in order. `pageName` is the page on which a step is done, and
 * `problems` are the server's blockers and warnings that belong to it.
 * @param {import('@meguri/common/schema').Event} event
 * @param {import('@meguri/common/schema').EventOverview} overview
 * @returns {{name: string, pageName?: string, problems: string[], isDone: boolean}[]}
 */
export function listSetupSteps(event, overview) {
  const { submittedUnpaid, paid, accepted, rejected } = overview.applications;
  const currentProblems = [...overview.publishBlockers, ...overview.warnings];
  const hasCircles = sumOverDays(overview, 'circleCount') > 0;
  const decidedCount = accepted + rejected;

  function createStep(name, { pageName, possibleProblems = [], isComplete = true }) {
    const problems = possibleProblems.filter((problem) => currentProblems.includes(problem));
    return { name, pageName, problems, isDone: isComplete && problems.length === 0 };
  }

  const details = createStep('details', {
    pageName: 'settings',
    possibleProblems: [
      'application_window_missing',
      'bank_account_missing',
      'genres_missing',
      'terms_missing',
      'banner_missing',
    ],
  });
  const publication = createStep('publication', { isComplete: event.status !== 'draft' });
  const layout = createStep('layout', {
    pageName: 'layout',
    isComplete: !currentProblems.includes('layout_missing'),
  });
  const placement = createStep('placement', {
    pageName: 'placement',
    possibleProblems: ['circles_unplaced', 'circles_unpublished'],
    isComplete: hasCircles,
  });

  if (!event.applicationsEnabled) {
    return [
      details,
      layout,
      createStep('circles', { pageName: 'circles', isComplete: hasCircles }),
      placement,
      publication,
    ];
  }
  const payments = createStep('payments', {
    pageName: 'payments',
    isComplete: submittedUnpaid === 0 && paid + decidedCount > 0,
  });
  const decisions = createStep('decisions', {
    pageName: 'applications',
    isComplete: paid === 0 && decidedCount > 0,
  });
  return [details, publication, payments, decisions, layout, placement];
}
